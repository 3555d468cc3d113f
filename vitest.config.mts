import path from 'node:path';
import { defineConfig } from 'vitest/config';

const inMobile = (folder: string) => path.join(import.meta.dirname, 'mobile', folder);

export default defineConfig({
  resolve: { alias: { '#': inMobile('src'), '#testing': inMobile('testing') } },
  test: {
    include: ['{mobile/src,shared/src,server/src,scripts,bench,faults}/**/*.test.ts'],
    testTimeout: 60_000,
  },
});

import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{mobile/src,shared/src,server/src,scripts,bench,faults}/**/*.test.ts'],
    testTimeout: 60_000,
  },
});

import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { exportApp, MOBILE } from './expo';

const PLATFORMS = ['android', 'ios'] as const;
const folder = path.join(MOBILE, 'dist', 'phones');

exportApp([...PLATFORMS], folder);

const megabytes = (files: string[]) =>
  (files.reduce((sum, file) => sum + statSync(path.join(folder, file)).size, 0) / 1e6).toFixed(2);

type Export = { bundle: string; assets: { path: string; ext: string }[] };
const exported: Record<string, Export> = JSON.parse(
  readFileSync(path.join(folder, 'metadata.json'), 'utf8'),
).fileMetadata;

for (const platform of PLATFORMS) {
  const { bundle, assets } = exported[platform]!;
  const fonts = assets.filter(({ ext }) => ext === 'ttf').map((asset) => asset.path);
  console.log(
    `${platform}: ${megabytes([bundle])} MB of code, ${megabytes(fonts)} MB in ${fonts.length} fonts`,
  );
}

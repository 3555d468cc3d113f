import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { exportApp, MOBILE } from './expo';

const PLATFORMS = ['android', 'ios'] as const;
const folder = path.join(MOBILE, 'dist', 'phones');

exportApp([...PLATFORMS], folder);

for (const platform of PLATFORMS) {
  const bundles = path.join(folder, '_expo', 'static', 'js', platform);
  const bytes = readdirSync(bundles).reduce((sum, name) => sum + statSync(path.join(bundles, name)).size, 0);
  console.log(`${platform}: ${(bytes / 1e6).toFixed(2)} MB of code`);
}

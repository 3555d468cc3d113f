import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { exportApp, MOBILE, ROOT } from './expo';

const WEB_DIR = path.join(MOBILE, 'dist', 'web');
const STAMP = `${WEB_DIR}.sha256`;
const NOT_SOURCE = /^(node_modules|dist|android|ios|testing|\.expo)$|\.test\.tsx?$|\.tsbuildinfo$/;

function sourcesIn(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? sourcesIn(file) : [file];
    });
}

/** Changes whenever the build would: with the sources, the packages, or a setting that is built in. */
function fingerprint(): string {
  const hash = createHash('sha256');
  const sources = [MOBILE, path.join(ROOT, 'shared')].flatMap(sourcesIn);
  for (const file of [...sources, path.join(ROOT, 'package-lock.json')].sort()) {
    hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return hash.update(JSON.stringify(settings.sort())).digest('hex');
}

/** The folder of the app's browser build, made anew if it is out of date. */
export function webBuild(): string {
  const wanted = fingerprint();
  if (existsSync(WEB_DIR) && existsSync(STAMP) && readFileSync(STAMP, 'utf8') === wanted) return WEB_DIR;
  console.error('Building the app for the browser.');
  rmSync(STAMP, { force: true });
  exportApp(['web'], WEB_DIR);
  writeFileSync(STAMP, wanted);
  return WEB_DIR;
}

import { buildSync } from 'esbuild';
import { cpSync, rmSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from './expo';
import { webBuild } from './webBuild';

const dist = path.join(ROOT, 'dist');

rmSync(dist, { recursive: true, force: true });
cpSync(webBuild(), path.join(dist, 'web'), { recursive: true });
buildSync({
  entryPoints: [path.join(__dirname, 'bin.ts')],
  outfile: path.join(dist, 'ledger.cjs'),
  bundle: true,
  platform: 'node',
  target: 'node20',
  // PGlite reads PostgreSQL from files beside its own code. pg looks for pg-native only when asked to.
  external: ['@electric-sql/pglite', 'pg-native'],
});

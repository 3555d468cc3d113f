import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

/** What each file of a folder exports, by the file's name, so that adding a file is all that it takes. */
export function gather<Exports>(folder: string): [area: string, exports: Exports][] {
  const load = createRequire(__filename);
  return readdirSync(folder)
    .filter((file) => file.endsWith('.ts') && file !== 'index.ts')
    .map((file) => [path.basename(file, '.ts'), load(path.join(folder, file))]);
}

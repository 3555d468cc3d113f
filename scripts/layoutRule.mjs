import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.resolve(import.meta.dirname, '..');
const AREAS = [
  'home',
  'money',
  'shop',
  'history',
  'stock',
  'projects',
  'budgets',
  'reports',
  'backup',
  'files',
  'settings',
];

/** The folders that are divided by area, each with the other parts that it may have. */
const DIVIDED = {
  'mobile/src/screens': [],
  'mobile/src/components': [],
  'mobile/src/hooks': [],
  'mobile/src/services': [],
  'mobile/src/db': ['schema', 'derived', 'migrations', 'deletions'],
  'mobile/src/lib': ['text', 'time'],
  e2e: ['screens', 'languages'],
};
/** The folders that hold one file for each area. */
const LISTS = { 'mobile/src/navigation/areas': [], 'e2e/screens': ['index'], 'bench/rows': ['server'] };

const MOST_FILES = 16;
/** A file and its browser twin are one module. */
const isModule = (name) => /\.tsx?$/.test(name) && !/\.(test|spec|web|d)\./.test(name);

function faultsOf(file) {
  const folder = path.posix.dirname(file);
  const faults = [];
  for (const [top, others] of [...Object.entries(DIVIDED), ...Object.entries(LISTS)]) {
    const [part, deeper] = file.startsWith(`${top}/`) ? file.slice(top.length + 1).split('/') : [];
    const name = deeper ? part : top in LISTS && part?.split('.')[0];
    if (name && ![...AREAS, ...others].includes(name))
      faults.push(`${name} is not an area: use ${AREAS.join(', ')}.`);
  }
  if (readdirSync(path.join(ROOT, folder)).filter(isModule).length > MOST_FILES)
    faults.push(`${folder} has more than ${MOST_FILES} source files. Divide it.`);
  return faults;
}

const folders = {
  create: (context) => ({
    Program() {
      const file = path.relative(ROOT, context.filename).replaceAll(path.sep, '/');
      for (const message of faultsOf(file)) context.report({ loc: { line: 1, column: 0 }, message });
    },
  }),
};

/** An ESLint plugin: an area has one name in every layer, and no folder is a pile. */
export default { rules: { folders } };

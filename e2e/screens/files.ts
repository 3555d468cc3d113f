import type { MessageKey } from '#/i18n/messages';
import type { App } from '../driver';
import { chooseCsv } from '../files/csv';
import type { Screen } from '.';

const HEADER = 'Date,Amount,Category,Note\n';
const CLEAR = [
  'Date,Amount,Category,Note,Balance,Status',
  '25/03/2026,-1234.50,Rent,March,765.50,Done',
  '26/03/2026,-40,Food,,765.50,Failed',
  '26/03/2026,500,Tips,,1265.50,Done',
  '31/02/2026,5,,,,',
].join('\n');

async function open(app: App, content: string, ...keys: MessageKey[]): Promise<void> {
  await app.go('more', 'import.title');
  await chooseCsv(app, content);
  await app.message('import.columnsHint').waitFor();
  for (const key of keys) await app.tap(key);
}

export const screens: Screen[] = [
  { name: 'import', open: (app) => app.go('more', 'import.title') },
  { name: 'import-columns', open: (app) => open(app, CLEAR) },
  {
    name: 'import-question',
    async open(app) {
      await open(app, `${HEADER}03/04/2026,-5,,`, 'import.continue');
      await app.message('import.dayFirst').waitFor();
    },
  },
  {
    name: 'import-direction',
    async open(app) {
      await open(app, `${HEADER}2026-03-25,60,,Fuel`, 'import.continue');
      await app.message('import.directionHint').waitFor();
    },
  },
  {
    name: 'import-preview',
    async open(app) {
      await open(app, CLEAR, 'import.continue');
      await app.button('import.confirm').waitFor();
    },
  },
  {
    name: 'import-done',
    async open(app) {
      await open(app, CLEAR, 'import.continue', 'import.confirm');
      await app.button('import.undo').waitFor();
    },
  },
  {
    name: 'export',
    open: (app) =>
      app.go('more', 'export.title').then(() => app.button('backup.shareFile').click({ trial: true })),
  },
];

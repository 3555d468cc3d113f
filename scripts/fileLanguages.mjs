// Writes the commonest column names of each language, by which an import tells which one language to load.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const KEYS = [
  'common.date',
  'common.type',
  'common.amount',
  'common.currency',
  'common.category',
  'common.note',
  'common.income',
  'common.expense',
  'project.one',
  'ledger.name',
  'ledger.customer',
  'common.phone',
  'ledger.outstanding',
  'stock.price',
  'stock.quantity',
];
const pathOf = (file) => new URL(`../mobile/src/i18n/${file}`, import.meta.url);

const names = readdirSync(pathOf('locales')).map((file) => {
  const messages = JSON.parse(readFileSync(pathOf(`locales/${file}`), 'utf8'));
  return [file.replace('.json', ''), KEYS.map((key) => messages[key]).join('|')];
});
writeFileSync(
  pathOf('vocabulary/fileLanguages.json'),
  `${JSON.stringify(Object.fromEntries(names), null, 2)}\n`,
);

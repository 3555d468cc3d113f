import { CURRENCIES } from '#/lib/money/currencies';
import { dateText, readDay } from './dates';
import { FIELDS_OF, NUMBER_FIELDS, type Columns, type Field } from './fields';
import { isAmount, isBlank, numberIn } from './money';
import { ask } from './questions';
import { cellOf, type Source } from './rows';
import { headerKey, type Table } from './table';
import { wordKey, type Vocabulary } from './words';

const SAMPLE = 300;
const LONGEST_WORD = 30;

/** What a column looks like, from its first different cells. */
export interface Profile {
  column: number;
  looks: 'empty' | 'amounts' | 'references' | 'dates' | 'currencies' | 'text';
  /** Its different cells. */
  cells: string[];
  /** How many of the cells that were looked at are not empty. */
  filled: number;
}

/** Whole numbers that count up, or long ones of one length, are not money. */
function areReferences(cells: string[]): boolean {
  if (!cells.every((cell) => /^\d+$|E\+\d\d$/.test(cell))) return false;
  const counts =
    cells.length > 1 &&
    cells.every((cell, at) => at === 0 || Math.abs(Number(cell) - Number(cells[at - 1])) === 1);
  return counts || cells.every((cell) => /^0\d|^\d{9}|E/.test(cell));
}

export function profileOf({ header, rows }: Table, column: number, { headers, dates }: Vocabulary): Profile {
  const different = new Set<string>();
  let filled = 0;
  for (const row of rows) {
    const cell = cellOf(row, column);
    if (different.has(cell)) filled++;
    else if (!isBlank(cell) && !(isAmount(cell) && !/[1-9]/.test(numberIn(cell)))) {
      filled++;
      if (different.add(cell).size === SAMPLE) break;
    }
  }
  const cells = [...different];
  const mostly = (test: (cell: string) => unknown) => cells.filter(test).length > cells.length * 0.6;
  const isDay = (cell: string) =>
    !/^\d{5}(\.\d+)?$/.test(cell) &&
    (['dmy', 'mdy'] as const).some((order) => readDay(dateText(cell), order, dates));
  const name = header[column] ?? '';
  const isNamedReference = [name, ...name.split(/[\s_./-]+|(?=[A-Z][a-z])/)].some((word) =>
    headers.reference.includes(wordKey(word)),
  );

  function looks(): Profile['looks'] {
    if (cells.length === 0) return 'empty';
    if (mostly(isDay) || (headers.date.includes(headerKey(name)) && mostly(isAmount))) return 'dates';
    if (mostly(isAmount)) return isNamedReference || areReferences(cells) ? 'references' : 'amounts';
    return mostly((cell) => CURRENCIES.includes(cell)) ? 'currencies' : 'text';
  }
  return { column, looks: looks(), cells, filled };
}

export const unusedProfiles = (table: Table, columns: Columns, vocabulary: Vocabulary): Profile[] =>
  table.header.flatMap((_name, column) =>
    Object.values(columns).includes(column) ? [] : profileOf(table, column, vocabulary),
  );

/** The unused columns whose text goes into the note. Those with a note's name come first. */
export function textColumns({ table, answers, vocabulary }: Source): number[] {
  const isNamed = ({ column }: Profile) =>
    vocabulary.headers.note.includes(headerKey(table.header[column] ?? ''));
  const texts = unusedProfiles(table, answers.columns, vocabulary).filter(
    (profile) => profile.looks === 'text' || (isNamed(profile) && profile.looks !== 'empty'),
  );
  return [...texts.filter(isNamed), ...texts.filter((it) => !isNamed(it))].map(({ column }) => column);
}

/** Unused columns of two or three short words, which may tell what each row is. */
export function wordColumns({ table, answers, vocabulary }: Source): Profile[] {
  return unusedProfiles(table, answers.columns, vocabulary).filter(
    ({ column, looks, cells }) =>
      looks === 'text' &&
      cells.length >= 2 &&
      new Set(cells.map(wordKey)).size <= 3 &&
      cells.every((cell) => cell.length <= LONGEST_WORD && !/\d/.test(cell)) &&
      !vocabulary.headers.note.includes(headerKey(table.header[column] ?? '')),
  );
}

/** Asks about the first unused column that could change a figure. */
export function askAboutUnused(
  source: Source,
  { proven = false, tellsNothing = (_column: number): boolean => false } = {},
): void {
  const { kind, table, answers, vocabulary } = source;
  const { columns, passed, currency } = answers;
  const free = (fields: Field[]) =>
    fields.filter((it) => FIELDS_OF[kind].includes(it) && columns[it] === undefined);
  function askAbout(column: number, fields: Field[]) {
    if (!passed.includes(column) && fields.length > 0) ask({ about: 'column', column, fields });
  }

  for (const { column, looks, cells } of unusedProfiles(table, columns, vocabulary)) {
    if (looks === 'currencies' && cells.some((cell) => cell !== currency))
      askAbout(column, free(['currency']));
    if (looks === 'amounts' && !proven)
      askAbout(
        column,
        FIELDS_OF[kind].filter((it) => NUMBER_FIELDS.includes(it)),
      );
  }
  if (proven || kind === 'products') return;
  for (const { column, cells, filled } of wordColumns(source))
    if (filled > cells.length && !tellsNothing(column))
      askAbout(column, free(['type', 'status', 'wallet', 'category']));
}

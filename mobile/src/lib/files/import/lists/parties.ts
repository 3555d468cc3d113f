import { MAX_LENGTH, type Customer } from '@ledger/shared';
import type { CsvRow } from '#/lib/files/csv/read';
import type { Progress } from '#/lib/progress';
import { Refusal } from '#/lib/refusal';
import { readPhone } from '#/lib/shop/phone';
import type { Day } from '#/lib/time/days';
import { cellReaders } from '#/lib/files/import/cells';
import { isBlank, statesSide } from '#/lib/files/import/money';
import { ask, meaningKey } from '#/lib/files/import/questions';
import { readRows, strayItems, type Item, type Source } from '#/lib/files/import/rows';
import { askAboutUnused } from '#/lib/files/import/unused';
import { wordKey } from '#/lib/files/import/words';
import { leaveOutTotals, nameIn } from './names';
import { readUnpaid, type UnpaidPart } from './unpaid';

export type ImportedParty = Pick<Customer, 'party' | 'name' | 'phone' | 'note' | 'currency'> & {
  /** What a customer owes, or a supplier is owed. Below zero it is an advance. */
  balance: number;
  /** The day from which the balance is owed, but for its `parts`. */
  date: Day;
  parts: UnpaidPart[];
};

export async function readParties(source: Source, progress: Progress) {
  const { table, answers, vocabulary, isOwn } = source;
  const cells = await cellReaders(source, progress);
  const { cell, money } = cells;
  /** Someone with both a due and a debt comes in twice, since the two are never netted. */
  const alsoSuppliers: Item<ImportedParty>[] = [];

  function partyIn(row: CsvRow): Customer['party'] | undefined {
    const text = cell(row, 'type');
    const meaning = cells.meaning('type', text);
    if (meaning === 'customer' || meaning === 'supplier') return meaning;
    return text
      ? ask({
          about: 'word',
          key: meaningKey('type', wordKey(text)),
          text,
          meanings: ['customer', 'supplier'],
        })
      : undefined;
  }

  /** What she will get, or below zero give. Lists differ in what a supplier's minus and an account's "Dr" mean. */
  function toGetIn(row: CsvRow, name: string, party: Customer['party']) {
    const { amount, currency } = money(row, 'due');
    const hasSide = statesSide(cell(row, 'due'));
    if (amount === 0 || (party === 'customer' && !hasSide)) return { amount, currency };
    const example = { text: name, amount: Math.abs(amount), currency };
    const direction = isOwn
      ? -1
      : (answers.direction ?? ask({ about: 'debt', example, moneyIn: amount > 0 ? 1 : -1, columns: [] }));
    return { amount: amount * direction, currency };
  }

  function read(row: CsvRow): Item<ImportedParty> {
    const name = nameIn(row, cells);
    // An apostrophe is how a spreadsheet keeps a number's leading zero.
    const written = cell(row, 'phone').replace(/^'/, '');
    const phone = isBlank(written) ? null : readPhone(written);
    const stated = partyIn(row);
    const [get, give] = [money(row, 'toGet'), money(row, 'toGive')];
    const [gets, gives] = [get.amount, Math.abs(give.amount)];
    const party = stated ?? (gets ? 'customer' : gives ? 'supplier' : answers.party);
    const due = answers.columns.due === undefined ? undefined : toGetIn(row, name, party);
    const isBoth = !stated && gets !== 0 && gives !== 0;
    const toGet = due?.amount ?? gets - (isBoth ? 0 : gives);
    const draft: ImportedParty = {
      party,
      name,
      phone: phone instanceof Refusal ? null : phone,
      note:
        cells.note(
          row,
          phone instanceof Refusal && /\d/.test(written) ? written.slice(0, MAX_LENGTH.note) : '',
        ) || null,
      currency: (due ?? (gives && !gets ? give : get)).currency,
      balance: party === 'customer' ? toGet : 0 - toGet,
      date: cell(row, 'date') ? cells.day(row) : vocabulary.dates.today,
      parts: readUnpaid(cell(row, 'unpaid')),
    };
    if (isBoth)
      alsoSuppliers.push({
        id: -row.line,
        row,
        draft: { ...draft, party: 'supplier', balance: gives, parts: [] },
      });
    return {
      id: row.line,
      row,
      draft,
      cause: cells.changed.thirdDecimal.has(row.line) ? { key: 'amount.twoDecimals' } : undefined,
    };
  }

  const items: Item<ImportedParty>[] = await readRows(table, read, progress);
  if (!isOwn) {
    askAboutUnused(source);
    leaveOutTotals(items, source, ({ party, balance }) => (party === 'customer' ? balance : -balance));
  }
  const totals = new Set(items.filter(({ cause }) => cause?.key === 'import.total').map(({ row }) => row));
  const all = [...strayItems(table.above), ...items, ...alsoSuppliers.filter(({ row }) => !totals.has(row))];
  return { items: all.sort((a, b) => a.row.line - b.row.line), changed: cells.changed };
}

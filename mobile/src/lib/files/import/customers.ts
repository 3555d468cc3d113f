import { MAX_LENGTH, type Customer } from '@ledger/shared';
import type { CsvRow } from '#/lib/files/csv/read';
import { Refusal } from '#/lib/refusal';
import { readPhone } from '#/lib/shop/phone';
import type { Day } from '#/lib/time/days';
import { isBlank, statesSide } from './money';
import { cellReaders, reject, rejectCell, type Layout } from './rows';
import { TOTAL_WORDS, wordKey, type Vocabulary } from './words';

export type ImportedCustomer = Pick<Customer, 'name' | 'phone' | 'note' | 'currency'> & {
  /** Below zero it is an advance. */
  balance: number;
  /** The day from which the balance is owed. */
  date: Day;
};

export function customerReader(layout: Layout, vocabulary: Vocabulary) {
  const { cell, day, text, money } = cellReaders(layout, vocabulary);
  const totalWords = new Set(TOTAL_WORDS.split(',').map(wordKey));

  return (row: CsvRow): ImportedCustomer => {
    const name = text(row, 'name', MAX_LENGTH.name);
    if (!/[\p{L}\p{N}\p{So}]/u.test(name)) rejectCell('name', name);
    // An apostrophe is how a spreadsheet keeps a number's leading zero.
    const written = cell(row, 'phone').replace(/^'/, '');
    const phone = isBlank(written) ? null : readPhone(written);
    if (phone instanceof Refusal) return rejectCell('phone', written);
    if (!phone && totalWords.has(wordKey(name))) reject({ key: 'import.total' });
    // In an account book "Dr" is owed to the shop, and on a statement it is the reverse.
    if (statesSide(cell(row, 'due'))) rejectCell('due', cell(row, 'due'));
    const { amount: balance, currency } = money(row, 'due');
    const date = cell(row, 'date') ? day(row) : vocabulary.dates.today;
    return { name, phone, note: text(row, 'note', MAX_LENGTH.note) || null, currency, balance, date };
  };
}

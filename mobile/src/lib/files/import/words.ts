import type { Category, Wallet } from '@ledger/shared';
import type { Reckoning } from '#/lib/history/search/dateFigures';
import { fold } from '#/lib/text/fold';
import type { Field, ImportKind } from './fields';
import type { MonthNames } from './monthNames';

/** What a word in a cell says about its row. `balance` may be an opening or a closing one, or no balance at all. */
export type Meaning =
  | 'income'
  | 'expense'
  | 'refund'
  | 'transfer'
  | 'transferOut'
  | 'transferIn'
  | 'fee'
  | 'count'
  | 'opening'
  | 'closing'
  | 'balance'
  | 'total'
  | 'record'
  | 'done'
  | 'failed'
  | 'customer'
  | 'supplier';

/** The words that an import understands. Keys are from `wordKey`. */
export interface Vocabulary {
  /** The likeliest first. A `reference` is a number that is no amount. */
  headers: Record<Field | 'reference', string[]>;
  meanings: Map<string, Meaning>;
  dates: Omit<Reckoning, 'calendar'> & MonthNames & { weekdays: Set<string> };
  /** The names of a currency, and the signs that it is written with. */
  currencyNames: Map<string, string>;
  signsOf: (currency: string) => string[];
  /** The starting categories under their names in the language of the file. */
  presets: Pick<Category, 'name' | 'kind' | 'preset'>[];
  /** What a wallet of this name probably is. It `isPlain` if the name is only that of its kind. */
  walletCalled: (name: string) => Pick<Wallet, 'kind' | 'scope'> & { name: string; isPlain: boolean };
  /** Which of the app's own files has this header. */
  exportWith: (header: string[]) => ImportKind | 'entries' | undefined;
}

/** A header or type word without case, accents, spaces or punctuation. */
export const wordKey = (text: string): string => fold(text).replace(/[^\p{L}\p{M}\p{N}]/gu, '') || text;

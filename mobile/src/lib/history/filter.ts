import type { Calendar } from '@ledger/shared';
import type { PhoneSearch } from '#/lib/shop/phone';
import type { Period } from '#/lib/time/days';
import type { Kind } from './kinds';

/** The personal transactions, and the three parts of the shop: customers' entries, suppliers' and its own transactions. */
export type Scope = 'personal' | 'business' | 'suppliers' | 'cash';

/** Whose entries a book holds. */
export const PARTY_OF = {
  personal: undefined,
  business: 'customer',
  suppliers: 'supplier',
  cash: undefined,
} as const;

/** Whose wallets' transactions a book holds. */
export const WALLETS_OF = {
  personal: 'personal',
  business: undefined,
  suppliers: undefined,
  cash: 'business',
} as const;

/** `plus` raises a book's balance: income, or a credit sale. `minus` is an expense, or a payment. */
export type Side = 'plus' | 'minus';

/** Stands for "no category" among group ids. */
export const UNCATEGORIZED = '';

/** Hundredths, both ends included. */
export interface AmountRange {
  min: number;
  max: number;
}

/** A month, by its number, or one of its dates, in every year. With no `calendar` it is Gregorian. */
export interface Yearly {
  calendar?: Calendar;
  month: number;
  date?: number;
}

/** A run of days; the same days of every year; or a weekday (0 is Sunday) in every week. */
export type Dates = Period | Yearly | { weekday: number };

/** Matches a row that shows it: in its text, its customer, category or wallet, or the name of its kind. */
export interface SearchWord {
  /** Folded. */
  text: string;
  /** The categories, wallets and kinds whose shown name holds the text. */
  categoryIds?: string[];
  walletIds?: string[];
  kinds?: Kind[];
  /** It is part of "Promised for", which a sale with a promised date shows. */
  promised?: boolean;
  /** The `seq` of each party whose name holds the text, once a query has looked them up. */
  parties?: number[];
}

/** One meaning of some typed words. A row must match every part that is given. */
export interface Reading {
  words?: SearchWord[];
  dates?: Dates;
  amount?: AmountRange;
  /** Part of the customer's number. */
  phone?: PhoneSearch;
  /** As a word's, for the number. */
  parties?: number[];
}

/** What the chips choose. A field added here is missed, by the compiler, wherever it needs its line. */
export interface Picks {
  amount?: AmountRange;
  /** Any of these categories, or in the business book any of these customers. */
  groupIds?: string[];
  projectId?: string;
  walletId?: string;
  /** Any of these. */
  kinds?: Kind[];
  currency?: string;
}

/** Whether a pick means the same in the other book. An empty list offers to drop them in this order. */
export const IN_BOTH_BOOKS: Record<keyof Picks, boolean> = {
  amount: true,
  groupIds: false,
  projectId: false,
  walletId: false,
  kinds: false,
  currency: true,
};

/** A row must pass every part that is given. */
export interface HistoryFilter extends Picks {
  period?: Period;
  /** One reading of each searched term. */
  terms?: Reading[];
}

export const activePicks = (picks: Picks): (keyof Picks)[] =>
  (Object.keys(IN_BOTH_BOOKS) as (keyof Picks)[]).filter((name) => [picks[name] ?? []].flat().length > 0);

/** Whether anything but the period and the currency leaves rows out. */
export const picksRows = (filter: HistoryFilter): boolean =>
  Boolean(filter.terms?.length) || activePicks(filter).some((name) => name !== 'currency');

/** Whether the search asks for this amount. */
export const searchesAmount = ({ terms = [] }: HistoryFilter, amount: number): boolean =>
  terms.some(({ amount: range }) => range && range.min <= amount && amount <= range.max);

import type { Period } from '#/lib/time/days';

/** Transactions are the personal book, and ledger entries the business one. */
export type Scope = 'personal' | 'business';

/** `plus` raises a book's balance: income, or a credit sale. `minus` is an expense, or a payment. */
export type Side = 'plus' | 'minus';

/** Stands for "no category" among group ids. */
export const UNCATEGORIZED = '';

/** Stands for "Opening balance" in a search, which such a row shows in place of a category. */
export const OPENING = 'opening';

/** Hundredths, both ends included. */
export interface AmountRange {
  min: number;
  max: number;
}

/** A run of days, or a month (1 to 12) or one of its dates in every year. */
export type Dates = Period | { month: number; date?: number };

/** Matches a row whose text, customer, category or amount it matches. */
export interface SearchWord {
  /** Folded. */
  text: string;
  /** The categories whose shown name holds the text. */
  categoryIds?: string[];
  amount?: AmountRange;
}

/** What some words mean apart from their letters. It has one part or both, and a row must match each. */
export interface Reading {
  dates?: Dates;
  amount?: AmountRange;
}

/** Matches a row that matches each of its words, or one of its readings, so that neither hides the other. */
export interface SearchTerm {
  words: SearchWord[];
  /** The likeliest first. */
  readings?: Reading[];
}

/** A row must pass every part that is given. */
export interface HistoryFilter {
  period?: Period;
  side?: Side;
  /** Any of these categories, or in the business book any of these customers. */
  groupIds?: string[];
  currency?: string;
  amount?: AmountRange;
  /** Personal book only. */
  projectId?: string;
  terms?: SearchTerm[];
}

/** Whether anything but the period and the currency leaves rows out. */
export const picksRows = ({ side, groupIds, amount, projectId, terms }: HistoryFilter): boolean =>
  Boolean(side || groupIds?.length || amount || projectId || terms?.length);

/** Whether one of the search's words or readings asks for this amount. */
export const searchesAmount = ({ terms = [] }: HistoryFilter, amount: number): boolean =>
  terms.some(({ words, readings = [] }) =>
    [...words, ...readings].some(({ amount: range }) => range && range.min <= amount && amount <= range.max),
  );

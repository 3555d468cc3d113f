import type { Party } from '@ledger/shared';
import type { DecimalMark } from '#/lib/money/numberText';
import type { DateOrder, LikeCalendar } from './dates';
import type { Columns, Field } from './fields';
import type { Doubt } from './readings';
import type { Meaning } from './words';

/** 1 where a plus means money in, or money that she will get, and -1 where it means the opposite. */
export type Direction = 1 | -1;

/** What holds for the next file with these headers too. */
export interface LastingAnswers {
  columns: Columns;
  /** For rows that name none. */
  currency: string;
  /** For rows that name none. Null is a new wallet, called after the file. */
  walletId: string | null;
  party: Party;
  calendar?: LikeCalendar;
  order?: DateOrder;
  decimal?: DecimalMark;
  direction?: Direction;
  /** How the signs fell in the file that `direction` was given for. A file in which they fall otherwise asks again. */
  signs?: string;
  /** Whether a row's amount already holds its fee. */
  feeInside?: boolean;
  /** By `meaningKey`. */
  meanings: Record<string, Meaning>;
  /** Columns that were asked about, and hold nothing that counts. */
  passed: number[];
}

export interface Answers extends LastingAnswers {
  /** Of the first row, where the running balance gives that of all the others. */
  firstDirection?: Direction;
  /** Whether rows that the book already holds are added again. */
  keepRepeats: boolean;
  /** The rows that she has taken or dropped, by their id. */
  chosen: Record<number, boolean>;
}

export interface Example {
  text: string;
  amount: number;
  currency: string;
}

/** What the file cannot tell. A `direction` has the answer that makes its example money in. */
export type Question =
  | ({ about: 'calendar' } & Doubt<LikeCalendar>)
  | ({ about: 'order'; calendar?: LikeCalendar } & Doubt<DateOrder>)
  | ({ about: 'decimal' } & Doubt<DecimalMark>)
  | {
      about: 'direction' | 'firstDirection' | 'debt';
      example: Example;
      moneyIn: Direction;
      columns: number[];
      signs?: string;
    }
  | { about: 'fee'; example: Example; fee: number }
  | { about: 'column'; column: number; fields: Field[] }
  | { about: 'word' | 'row'; key: string; text: string; meanings: Meaning[] };

/** Reading stops at the first question, and starts again with its answer. */
export class Asking {
  constructor(readonly question: Question) {}
}

export function ask(question: Question): never {
  throw new Asking(question);
}

export const meaningKey = (field: Field, word: string): string => `${field} ${word}`;

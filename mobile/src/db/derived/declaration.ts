import type { Db } from '#/db/book';
import type { Rollup } from './rollup';

/** What an area derives from its records. None of it is backed up or migrated: it is built again. */
export interface Derived {
  /** Name → what follows `ON`. */
  indexes?: Record<string, string>;
  totals?: Rollup[];
  kept?: KeptColumns[];
  replayed?: Replayed[];
}

/** A table that SQL alone cannot keep. Triggers note what has changed in `<table>_stale`, and code catches up. */
export interface Replayed {
  table: string;
  /** What follows the name of the table, and of its notes. */
  columns: string;
  staleColumns: string;
  /** Name → what follows it. One is `<table>_insert`. */
  triggers: Record<string, string>;
  fill: (db: Db) => Promise<void>;
  catchUp: (db: Db) => Promise<void>;
  isRight: (db: Db) => Promise<boolean>;
}

/** Columns of a record's own table that triggers keep. */
export interface KeptColumns {
  table: string;
  /** Column → its value, worked out afresh. */
  recount: Record<string, string>;
  /** Name → what follows it. */
  triggers: Record<string, string>;
}

export const LIVE = 'row.deleted = 0';
export const MONTH = 'substr(row.date, 1, 7)';

/** A column of the customer or supplier whose entry `row` is. */
export const ofCustomer = (column: string) => `(SELECT ${column} FROM customers WHERE id = row.customerId)`;

import type { Rollup } from './rollup';

/** What an area derives from its records. None of it is backed up or migrated: it is built again. */
export interface Derived {
  /** Name → what follows `ON`. */
  indexes?: Record<string, string>;
  totals?: Rollup[];
  kept?: KeptColumns[];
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

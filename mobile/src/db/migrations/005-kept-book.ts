import type { Rollup } from './rollup';

export const statements = `CREATE TABLE kept_book (seq INTEGER PRIMARY KEY, part BLOB NOT NULL) STRICT;`;

export const rollups: Rollup[] = [];

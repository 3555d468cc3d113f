import type { Rollup } from './rollup';

export const statements = `CREATE TABLE kept_book (seq INTEGER PRIMARY KEY, part TEXT NOT NULL) STRICT;`;

export const rollups: Rollup[] = [];

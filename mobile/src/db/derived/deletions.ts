import { getTableName } from 'drizzle-orm';
import { RECORD_TYPES } from '#/db/recordTypes';
import type { Derived } from './declaration';

const tables = Object.values(RECORD_TYPES).map(({ table }) => getTableName(table));

export const deletions: Derived = {
  indexes: Object.fromEntries(
    tables.map((table) => [`${table}_deleted`, `${table} (updatedAt) WHERE deleted`]),
  ),
};

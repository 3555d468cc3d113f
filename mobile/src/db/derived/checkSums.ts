import { getTableColumns, getTableName, type Column } from 'drizzle-orm';
import { RECORD_TYPES } from '#/db/recordTypes';
import type { Derived } from './declaration';

/** No flipped bit changes a number by a multiple of a prime. */
const PRIME = 1_000_000_007;

export const checkTableOf = (source: string): string => `${source}_check`;

function asNumbers({ name, dataType }: Column): string[] {
  if (/currency$/i.test(name)) return [1, 2, 3].map((place) => `unicode(substr(row."${name}", ${place}))`);
  return ['number', 'boolean'].includes(dataType) ? [`row."${name}"`] : [];
}

/**
 * For each kind of record, a sum over all its numbers and currencies, deleted rows included. A recount then
 * finds damage to a price or a limit too, which no other total covers.
 */
export const checkSums: Derived = {
  totals: Object.values(RECORD_TYPES).map(({ table, schema }) => {
    const terms = Object.values<Column>(getTableColumns(table))
      .filter(({ name }) => name in schema.shape)
      .flatMap(asNumbers)
      .map((number) => `coalesce(${number}, 0)`);
    return {
      table: checkTableOf(getTableName(table)),
      source: getTableName(table),
      where: 'TRUE',
      keys: { whole: "''" },
      sums: { checkSum: `(${terms.join(' + ')}) % ${PRIME}`, live: 'row.deleted = 0' },
    };
  }),
};

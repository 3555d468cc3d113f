import type { Rollup } from './rollup';

/** A word that is used more often than this loses its list: a search soon meets a page of it anyway. */
export const MOST_LISTED = 600;

const wordsOf = (row: string) => `json_each('[' || replace(json_quote(${row}.fold), ' ', '","') || ']')`;
/** Marked at both ends, so that taking 12 off a list leaves 112 and 120 on it. */
const entryOf = (row: string) => `(' ' || ${row}.seq || ',')`;

/** Lists a row once for each use of a word. `from` names the rows, when they are not a trigger's own. */
const list = (source: string, row: string, from = '') => `
  INSERT INTO search_words (source, word, uses, seqs)
  SELECT '${source}', word.value, 1, ${entryOf(row)} FROM ${from} ${wordsOf(row)} AS word WHERE TRUE
  ON CONFLICT DO UPDATE SET uses = uses + 1, seqs = iif(uses < ${MOST_LISTED}, seqs || excluded.seqs, NULL)
    WHERE seqs IS NOT NULL;`;

function unlistOld(source: string): string {
  const itsWords = `source = '${source}' AND word IN (SELECT value FROM ${wordsOf('OLD')})`;
  const rest = `replace(seqs, ${entryOf('OLD')}, '')`;
  return `
    UPDATE search_words SET seqs = ${rest}, uses = uses - (length(seqs) - length(${rest})) / length(${entryOf('OLD')})
    WHERE ${itsWords} AND seqs IS NOT NULL;
    DELETE FROM search_words WHERE ${itsWords} AND uses = 0;`;
}

const searchable = (source: string) => `
  ${list(source, 'row', `${source} AS row,`)}
  CREATE TRIGGER ${source}_words_insert AFTER INSERT ON ${source} BEGIN ${list(source, 'NEW')} END;
  CREATE TRIGGER ${source}_words_update AFTER UPDATE OF fold ON ${source} WHEN NEW.fold <> OLD.fold
    BEGIN ${unlistOld(source)} ${list(source, 'NEW')} END;
  CREATE TRIGGER ${source}_words_delete AFTER DELETE ON ${source} BEGIN ${unlistOld(source)} END;
  CREATE INDEX ${source}_in_order ON ${source} (date, seq) WHERE deleted = 0;
  CREATE INDEX ${source}_by_amount ON ${source} (amount) WHERE deleted = 0;
  CREATE INDEX ${source}_by_change ON ${source} (updatedAt);`;

/** What a list shows of a transaction. The index by date holds it as JSON, the form in which a page is read. */
export const LISTED_COLUMNS = 'seq, id, date, amount, currency, type, categoryId, projectId, note, opening';

export const statements = `
  DROP INDEX transactions_by_date;
  CREATE INDEX transactions_by_date ON transactions
    (date, seq, currency, type, opening, categoryId, amount, projectId, json_array(${LISTED_COLUMNS})) WHERE deleted = 0;

  CREATE TABLE search_words (
    source TEXT NOT NULL, word TEXT NOT NULL, uses INTEGER NOT NULL, seqs TEXT, UNIQUE (source, word)
  ) STRICT;
  CREATE INDEX search_words_unlisted ON search_words (source, word) WHERE seqs IS NULL;

  ${searchable('transactions')}
  ${searchable('ledger_entries')}
  CREATE INDEX transactions_by_category
    ON transactions (coalesce(categoryId, iif(opening, 'opening', ''))) WHERE deleted = 0;
  CREATE INDEX credit_days_by_date ON credit_days (date, customerId, credit);
  CREATE INDEX customers_by_id ON customers (id, currency);
  CREATE INDEX month_totals_by_currency ON month_totals (currency, month);
  CREATE INDEX stock_moves_by_change ON stock_moves (createdAt);
`;

export const rollups: Rollup[] = [];

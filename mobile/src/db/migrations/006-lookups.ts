import type { Rollup } from './rollup';

/** A word that is used more often than this loses its list: a search soon meets a page of it anyway. */
export const MOST_LISTED = 600;

/** Lists a row under each of its words. `from` names the rows, when they are not a trigger's own. */
const listWords = (source: string, row: string, from = '') => `
  INSERT INTO search_words (source, word, uses, seqs)
  SELECT '${source}', word.value, 1, ${row}.seq
  FROM ${from} json_each('[' || replace(json_quote(${row}.fold), ' ', '","') || ']') AS word WHERE TRUE
  ON CONFLICT DO UPDATE SET uses = uses + 1, seqs = iif(uses < ${MOST_LISTED}, seqs || ',' || excluded.seqs, NULL)
    WHERE seqs IS NOT NULL;`;

// Nothing is taken off a list. A search tests each listed row, so one too many costs only that test.
const searchable = (source: string) => `
  ${listWords(source, 'row', `${source} AS row,`)}
  CREATE TRIGGER ${source}_words_insert AFTER INSERT ON ${source} BEGIN ${listWords(source, 'NEW')} END;
  CREATE TRIGGER ${source}_words_update AFTER UPDATE OF fold ON ${source} WHEN NEW.fold <> OLD.fold
    BEGIN ${listWords(source, 'NEW')} END;
  CREATE INDEX ${source}_by_amount ON ${source} (amount) WHERE deleted = 0;
  CREATE INDEX ${source}_by_change ON ${source} (updatedAt);`;

export const statements = `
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

import type { Db } from '#/db/book';
import { rememberImport } from '#/db/files/imports';
import { firstWallet, placeIn } from '#/db/money/wallets';
import { insertRecords, newRecord } from '#/db/records';
import { addCustomers } from '#/db/shop/customers';
import type { Locale } from '#/i18n';
import type { ImportedCustomer } from '#/lib/files/import/customers';
import type { ImportedTransaction } from '#/lib/files/import/transactions';
import type { Progress } from '#/lib/progress';
import { now } from '#/lib/time/clock';
import type { ImportFile } from './file';
import { nameResolver } from './names';
import type { Drafts } from './preview';

const ROWS_PER_BATCH = 1000;

async function inBatches<Draft>(
  drafts: Draft[],
  store: (batch: Draft[]) => Promise<string[]>,
  progress: Progress,
) {
  const ids: string[] = [];
  for (let start = 0; start < drafts.length; start += ROWS_PER_BATCH) {
    await progress(start / drafts.length);
    ids.push(...(await store(drafts.slice(start, start + ROWS_PER_BATCH))));
  }
  return ids;
}

/**
 * Scattered dates touch every page of the date index in every batch. A day's rows keep the order in which they
 * happened, which is from the bottom up in a file that starts with its newest row.
 */
function byDate(drafts: ImportedTransaction[]): ImportedTransaction[] {
  const newestFirst = (drafts[0]?.date ?? '') > (drafts.at(-1)?.date ?? '');
  const rows = newestFirst ? [...drafts].reverse() : [...drafts];
  return rows.sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));
}

function storeCustomers(db: Db, batch: ImportedCustomer[]): Promise<string[]> {
  return addCustomers(
    db,
    batch.map(({ balance, date, ...details }) => ({
      ...details,
      language: null,
      creditLimit: null,
      opening:
        balance === 0 ? null : { kind: balance > 0 ? 'credit' : 'payment', amount: Math.abs(balance), date },
    })),
  );
}

/** Run as one write, so that a file is imported whole or not at all. */
export async function storeImport(
  db: Db,
  file: ImportFile,
  taken: Drafts,
  locale: Locale,
  progress: Progress,
): Promise<void> {
  const { added, idsOf } = await nameResolver(db, file, locale);
  const place = { ...placeIn(await firstWallet(db)), mark: null, linkId: null };

  async function storeTransactions(batch: ImportedTransaction[]): Promise<string[]> {
    const [categories, projects] = [added.categories.length, added.projects.length];
    const records = batch.map((draft) => newRecord('transactions', { ...draft, ...place, ...idsOf(draft) }));
    await insertRecords(db, 'categories', added.categories.slice(categories));
    await insertRecords(db, 'projects', added.projects.slice(projects));
    await insertRecords(db, 'transactions', records);
    return records.map(({ id }) => id);
  }

  const ids = await (taken.kind === 'customers'
    ? inBatches(taken.drafts, (batch) => storeCustomers(db, batch), progress)
    : inBatches(byDate(taken.drafts), storeTransactions, progress));
  const [firstId, lastId] = [ids[0], ids.at(-1)];
  if (!firstId || !lastId) return;
  await rememberImport(db, {
    kind: taken.kind,
    fileName: file.name,
    count: ids.length,
    finishedAt: now(),
    firstId,
    lastId,
    categoryIds: added.categories.map(({ id }) => id),
    projectIds: added.projects.map(({ id }) => id),
  });
}

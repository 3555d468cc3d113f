import type { Db } from '#/db/book';
import { rememberLayout } from '#/db/files/answers';
import { inBulk } from '#/db/derived/bulk';
import { rememberImport } from '#/db/files/imports';
import { insertRecords, newRecord } from '#/db/records';
import { addCustomers } from '#/db/shop/customers';
import type { Locale } from '#/i18n';
import type { ImportedParty } from '#/lib/files/import/lists/parties';
import type { ImportedProduct } from '#/lib/files/import/lists/products';
import { partsOf } from '#/lib/files/import/lists/unpaid';
import type { Progress } from '#/lib/progress';
import { now } from '#/lib/time/clock';
import type { ImportFile } from './file';
import type { Preview } from './preview';
import { transactionWriter } from './storeTransactions';

const ROWS_PER_BATCH = 1000;

/** What is owed since different days becomes an opening due for each, so that it stays as overdue as it was. */
async function storeParties(db: Db, batch: ImportedParty[]): Promise<string[]> {
  const ids = await addCustomers(
    db,
    batch.map((draft) => ({ ...draft, language: null, creditLimit: null })),
  );
  const opening = { mark: 'opening', saleId: null, walletId: null, number: null, description: '' } as const;
  const dues = batch.flatMap(({ balance, parts, date }, index) =>
    partsOf(balance, parts, date).map((part) =>
      newRecord('ledgerEntries', {
        ...opening,
        ...part,
        kind: part.amount < 0 ? 'payment' : 'credit',
        amount: Math.abs(part.amount),
        customerId: ids[index]!,
      }),
    ),
  );
  await insertRecords(db, 'ledgerEntries', dues);
  return ids;
}

async function storeProducts(db: Db, batch: ImportedProduct[]): Promise<string[]> {
  const records = batch.map((draft) => newRecord('products', { ...draft, archived: false }));
  await insertRecords(db, 'products', records);
  return records.map(({ id }) => id);
}

/** Run as one write, so that a file is imported whole or not at all. */
export async function storeImport(
  db: Db,
  file: ImportFile,
  preview: Preview,
  locale: Locale,
  progress: Progress,
): Promise<void> {
  let firstId: string | undefined;
  let lastId: string | undefined;
  async function inBatches<Draft>(drafts: Draft[], store: (batch: Draft[]) => Promise<string[]>) {
    for (let start = 0; start < drafts.length; start += ROWS_PER_BATCH) {
      await progress(start / drafts.length);
      const ids = await store(drafts.slice(start, start + ROWS_PER_BATCH));
      [firstId, lastId] = [firstId ?? ids[0], ids.at(-1)];
    }
  }

  const writer = await transactionWriter(
    db,
    file,
    preview.kind === 'transactions' ? preview.drafts : [],
    locale,
  );
  if (preview.kind === 'transactions')
    await inBulk(db, 'transactions', () => inBatches(preview.drafts, writer.store));
  if (preview.kind === 'customers') await inBatches(preview.drafts, (batch) => storeParties(db, batch));
  if (preview.kind === 'products') await inBatches(preview.drafts, (batch) => storeProducts(db, batch));
  if (!firstId || !lastId) return;

  const { layoutKey, opening } = file;
  const { keepRepeats: _repeats, chosen: _chosen, firstDirection: _first, ...answers } = file.answers;
  const idsOf = (kind: keyof typeof writer.added) => writer.added[kind].map(({ id }) => id);
  answers.walletId ??= idsOf('wallets')[0] ?? null;
  if (layoutKey) await rememberLayout(db, { key: layoutKey, encoding: opening.encoding, answers });
  await rememberImport(db, {
    kind: preview.kind,
    fileName: opening.picked.name,
    count: preview.drafts.length,
    finishedAt: now(),
    firstId,
    lastId,
    categoryIds: idsOf('categories'),
    projectIds: idsOf('projects'),
    walletIds: idsOf('wallets'),
    layoutKey,
  });
}

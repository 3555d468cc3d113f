import type { Db } from '#/db/book';
import { idSeries, insertRecords, newRecords, type Draft } from '#/db/records';
import type { Locale } from '#/i18n';
import type { ImportedTransaction, Movement } from '#/lib/files/import/statement/lines';
import type { ImportFile } from './file';
import { nameResolver } from './names';
import { walletResolver } from './wallets';

type NewTransaction = Draft<'transactions'> & { id: string };
type Details = Pick<NewTransaction, 'opening' | 'mark' | 'linkId' | 'categoryId' | 'projectId'>;

const PLAIN: Details = { opening: false, mark: null, linkId: null, categoryId: null, projectId: null };

/** Stores the drafts of one file, a batch at a time, with the wallets, categories and projects that they name. */
export async function transactionWriter(
  db: Db,
  file: ImportFile,
  drafts: ImportedTransaction[],
  locale: Locale,
) {
  const { added, idsOf } = await nameResolver(db, file, locale);
  const { walletOf, made } = await walletResolver(db, file, locale);
  const refunded = new Map<ImportedTransaction | undefined, string | null>();
  for (const draft of drafts) {
    idsOf(draft);
    walletOf(draft.wallet);
    if (draft.other) walletOf(draft.other.wallet);
    if (draft.expense) refunded.set(draft.expense, null);
  }
  await insertRecords(db, 'wallets', made);
  await insertRecords(db, 'categories', added.categories);
  await insertRecords(db, 'projects', added.projects);
  const nextId = idSeries();
  /** The latest transfer, while it can still take a fee. */
  let feeless: NewTransaction | undefined;

  function recordOf(
    { date, note }: ImportedTransaction,
    { wallet, currency, change }: Movement,
    details: Details,
  ): NewTransaction {
    const { id: walletId, scope } = walletOf(wallet);
    const type = change > 0 && details.mark !== 'refund' ? 'income' : 'expense';
    const { opening, mark, linkId, categoryId, projectId } = details;
    const amount = Math.abs(change);
    return {
      id: nextId(),
      type,
      amount,
      currency,
      date,
      note,
      walletId,
      scope,
      opening,
      mark,
      linkId,
      categoryId,
      projectId,
    };
  }

  function feeOf(draft: ImportedTransaction, side: Movement, fee: number): NewTransaction {
    const record = recordOf(draft, { ...side, change: -fee }, PLAIN);
    const isItsFee =
      fee > 0 &&
      feeless?.walletId === record.walletId &&
      feeless.currency === record.currency &&
      feeless.date === record.date;
    if (isItsFee && (draft.other || draft.mark === 'fee'))
      [record.mark, record.linkId, feeless] = ['fee', feeless!.id, undefined];
    return record;
  }

  function recordsOf(draft: ImportedTransaction): NewTransaction[] {
    const { other, opening, mark, change, fee } = draft;
    const records: NewTransaction[] = [];
    if (other) {
      const sides = change < 0 ? [draft, other] : [other, draft];
      records.push(...sides.map((side) => recordOf(draft, side, { ...PLAIN, mark: 'transfer' })));
      feeless = records[0]!;
      for (const record of records) record.linkId = feeless.id;
      if (other.fee) records.push(feeOf(draft, other, other.fee));
    } else if (mark === 'fee') records.push(feeOf(draft, draft, -change));
    else if (change !== 0) {
      const linkId = refunded.get(draft.expense) ?? null;
      const { categoryId, projectId } = idsOf(draft);
      records.push(recordOf(draft, draft, { opening, mark, linkId, categoryId, projectId }));
      if (refunded.has(draft)) refunded.set(draft, records[0]!.id);
    }
    if (fee) records.push(feeOf(draft, draft, fee));
    return records;
  }

  async function store(batch: ImportedTransaction[]): Promise<string[]> {
    const records = batch.flatMap(recordsOf);
    await insertRecords(db, 'transactions', newRecords('transactions', records));
    return records.map(({ id }) => id);
  }

  return { store, added: { ...added, wallets: made } };
}

import type { Customer, LedgerEntry } from '@ledger/shared';
import type { Db } from '#/db/book';
import { deleteRecords } from '#/db/deletions/delete';
import { liveWallet } from '#/db/money/wallets';
import { addRecord, changeRecord, getRecord, saveRecord, type Draft } from '#/db/records';
import { Refusal } from '#/lib/refusal';
import { ownWords, withItems, type Line } from '#/lib/shop/lines';
import { priceReturn } from '#/lib/shop/returns';
import { holdsLines, settleLines } from './lines/onCredit';
import { repriceReturns, returnedSale } from './lines/returns';
import { amountOf, checkDiscount } from './lines/rules';
import { takeReceiptNumber } from './numbers';
import { getWholeEntry, isSale, PART_MARKS, saleOfReturn, type PartName, type WholeEntry } from './sales';

type Row = Draft<'ledgerEntries'>;
/** What a part does not take from its sale. */
type Part = Pick<Row, 'amount'> & Partial<Pick<Row, 'walletId'>>;

/**
 * A sale's `amount` is before its discount, and its `lines` decide it if it has any. A part that is left out stays
 * as it is, and null removes it.
 */
export type EntryDraft = Omit<Row, 'number'> &
  Partial<Record<PartName, Part | null>> & { lines?: readonly Line[] };

/** The customer that the entry is for, once the entry has passed the rules. */
async function check(
  db: Db,
  { customerId, date, promisedDate }: EntryDraft,
  before: WholeEntry | null,
): Promise<Customer> {
  if (promisedDate && promisedDate < date) throw new Refusal('ledger.promiseTooEarly', {}, 'promisedDate');
  const to = await getRecord(db, 'customers', customerId);
  if (!to) throw new Refusal('ledger.customerGone');
  const from = before ? await getRecord(db, 'customers', before.customerId) : to;
  if (from?.currency !== to.currency) throw new Refusal('ledger.moveCurrency', {}, 'customerId');
  return to;
}

/** Only money moves a wallet, and never a personal one. */
async function walletOf(db: Db, { kind, mark, walletId }: Row): Promise<string | null> {
  if (kind !== 'payment' || mark || !walletId) return null;
  if ((await liveWallet(db, walletId)).scope !== 'business') throw new Refusal('wallet.gone');
  return walletId;
}

/** Writes one row, and keeps what it said before if any of the `noted` fields has changed. */
async function write(db: Db, before: LedgerEntry | null, given: Row, noted: (keyof Row)[]): Promise<string> {
  const row = { ...given, walletId: await walletOf(db, given) };
  const differs = (field: string) => row[field as keyof Row] !== before?.[field as keyof Row];
  if (before && !Object.keys(row).some(differs)) return before.id;
  if (before && noted.some(differs)) await addRecord(db, 'ledgerEdits', { ...before, entryId: before.id });
  return saveRecord(db, 'ledgerEntries', before?.id, row);
}

async function saveParts(
  db: Db,
  saleId: string,
  draft: EntryDraft,
  before: WholeEntry | null,
): Promise<void> {
  const { customerId, date } = draft;
  for (const name of Object.keys(PART_MARKS) as PartName[]) {
    const stored = before?.[name] ?? null;
    const part = draft[name] === undefined ? stored : draft[name];
    if (part && isSale(draft)) {
      const blank = {
        kind: 'payment',
        promisedDate: null,
        description: '',
        number: null,
        walletId: null,
      } as const;
      await write(db, stored, { ...blank, ...part, mark: PART_MARKS[name], saleId, customerId, date }, [
        'amount',
      ]);
    } else if (stored) await deleteRecords(db, 'ledgerEntries', [stored.id]);
  }
}

/** Returns go where their sale goes. They stand alone if it is no longer a sale, or now comes after them. */
async function bringReturns(db: Db, draft: EntryDraft, returns: LedgerEntry[]): Promise<void> {
  for (const back of returns) {
    const saleId = isSale(draft) && draft.date <= back.date ? back.saleId : null;
    await write(db, back, { ...back, saleId, customerId: draft.customerId }, ['customerId']);
  }
}

const NOTED: (keyof Row)[] = ['customerId', 'kind', 'mark', 'amount', 'date', 'promisedDate', 'description'];

/** Adds an entry or, given its id, edits it or moves it to another customer, with all its parts. Returns its id. */
export async function saveEntry(db: Db, id: string | undefined, draft: EntryDraft): Promise<string> {
  const before = id ? await getWholeEntry(db, id) : null;
  if (before?.id !== id) throw new Refusal('error.recordGone');
  const customer = await check(db, draft, before);
  if (!before && customer.archived) await changeRecord(db, 'customers', customer.id, { archived: false });

  const { discount, paidNow: _paidNow, lines: _lines, ...fields } = draft;
  const lines = holdsLines(draft) ? (draft.lines ?? before?.lines ?? []) : [];
  const saleId = draft.mark === 'return' ? await saleOfReturn(db, draft, id) : null;
  const sale = await returnedSale(db, saleId);
  const worth = lines.length > 0 ? amountOf(lines) : draft.amount;
  const amount = sale ? priceReturn(sale, { id, lines, amount: worth }).credit : worth;
  const description = withItems(ownWords(draft.description, before?.lines ?? []), lines);
  if (isSale(draft)) checkDiscount(discount?.amount, amount);
  const hasReceipt = customer.party === 'customer' && draft.mark !== 'opening';
  const number = before?.number ?? (hasReceipt ? await takeReceiptNumber(db) : null);
  const saved = await write(db, before, { ...fields, amount, description, saleId, number }, NOTED);
  await saveParts(db, saved, draft, before);
  const returns = before?.returns ?? [];
  await bringReturns(db, draft, returns);
  if (lines.length > 0 || before)
    await settleLines(db, [saved, ...returns.map((back) => back.id)], { [saved]: lines });
  if (before) await repriceReturns(db, [saved, saleId, before.saleId]);
  return saved;
}

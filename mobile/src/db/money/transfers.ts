import type { Transaction } from '@ledger/shared';
import type { Db } from '#/db/book';
import { addRecord, changeRecord, insertRecords, newRecord, setDeleted } from '#/db/records';
import { Refusal } from '#/lib/refusal';
import { linkedTo } from './links';
import { PLAIN } from './save';
import { liveWallet, placeIn } from './wallets';

export type TransferSide = Pick<Transaction, 'walletId' | 'amount' | 'currency'>;

/** In one currency, what arrives is what left. The fee is an expense of the wallet and currency that it leaves. */
export interface Transfer extends Pick<Transaction, 'date' | 'note'> {
  from: TransferSide;
  to: TransferSide;
  fee: number | null;
}

async function rowsOf(db: Db, id: string) {
  const rows = await linkedTo(db, id);
  const [from, to] = (['expense', 'income'] as const).map((side) =>
    rows.find(({ mark, type }) => mark === 'transfer' && type === side),
  );
  return from && to ? { from, to, fee: rows.find(({ mark }) => mark === 'fee') } : null;
}

const sideOf = ({ walletId, amount, currency }: TransferSide): TransferSide => ({
  walletId,
  amount,
  currency,
});

/** A transfer's id is that of its outgoing side, which each of its rows has as `linkId`. */
export async function getTransfer(db: Db, id: string): Promise<Transfer | null> {
  const rows = await rowsOf(db, id);
  if (!rows) return null;
  const { from, to, fee } = rows;
  return { from: sideOf(from), to: sideOf(to), fee: fee?.amount ?? null, date: from.date, note: from.note };
}

async function draftsOf(db: Db, { from, to, fee, date, note }: Transfer) {
  const exchanges = from.currency !== to.currency;
  if (from.walletId === to.walletId && !exchanges) throw new Refusal('transfer.sameSides', {}, 'to');
  const placed = async (side: TransferSide) => ({
    ...sideOf(side),
    ...placeIn(await liveWallet(db, side.walletId)),
    date,
    note,
  });
  const [out, into] = [await placed(from), await placed(exchanges ? to : { ...to, amount: from.amount })];
  return {
    from: { ...out, type: 'expense', mark: 'transfer' },
    to: { ...into, type: 'income', mark: 'transfer' },
    fee: fee ? ({ ...out, type: 'expense', mark: 'fee', amount: fee } as const) : null,
  } as const;
}

/** Changes the transfer with that id, or adds one when there is no id. Returns the id. */
export async function saveTransfer(db: Db, id: string | undefined, transfer: Transfer): Promise<string> {
  const { from, to, fee } = await draftsOf(db, transfer);
  if (!id) {
    const rows = [from, to, ...(fee ? [fee] : [])].map((row) =>
      newRecord('transactions', { ...PLAIN, ...row }),
    );
    const linkId = rows[0]!.id;
    await insertRecords(
      db,
      'transactions',
      rows.map((row) => ({ ...row, linkId })),
    );
    return linkId;
  }

  const stored = await rowsOf(db, id);
  if (!stored) throw new Refusal('error.recordGone');
  await changeRecord(db, 'transactions', stored.from.id, from);
  await changeRecord(db, 'transactions', stored.to.id, to);
  if (stored.fee && fee) await changeRecord(db, 'transactions', stored.fee.id, fee);
  else if (stored.fee) await setDeleted(db, 'transactions', [stored.fee.id], true);
  else if (fee) await addRecord(db, 'transactions', { ...PLAIN, ...fee, linkId: id });
  return id;
}

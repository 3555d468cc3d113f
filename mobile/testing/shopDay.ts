import { FIRST_WALLET_ID } from '@ledger/shared';
import type { Db } from '#/db/book';
import { shopCategory } from '#/db/money/categories';
import { addOpening } from '#/db/money/save';
import { saveTransfer } from '#/db/money/transfers';
import { addWallet } from '#/db/money/wallets';
import { addRecord } from '#/db/records';
import { addCashMove } from '#/db/shop/cash/moves';
import { startCashBox } from '#/db/shop/cash/wallets';
import { addCustomers } from '#/db/shop/customers';
import { saveCashTrade } from '#/db/shop/lines/forCash';
import { saveEntry, type EntryDraft } from '#/db/shop/saveEntry';
import { today } from '#/lib/time/clock';
import { shiftDay } from '#/lib/time/days';
import { customerDraft, entryDraft, transactionDraft } from './drafts';
import { productDraft } from './plans';

/** A grocer's day, up to the count: 3,300 should be in the cash box. Returns its two wallets. */
export async function addShopDay(db: Db, currency: string): Promise<{ box: string; mobile: string }> {
  const [date, before] = [today(), shiftDay(today(), -1)];
  await addOpening(db, { walletId: FIRST_WALLET_ID, currency, date: before, balance: 10_000_00 });
  const box = await startCashBox(db, { currency, date: before, balance: 5000_00 });
  const mobile = await addWallet(db, { name: null, kind: 'mobile', scope: 'business' });
  const owing = (amount: number) => ({ kind: 'credit', amount, date: before }) as const;
  const [a = '', b = '', s = ''] = await addCustomers(db, [
    { ...customerDraft({ name: 'Anwar', currency }), opening: owing(1200_00) },
    customerDraft({ name: 'Bina', currency }),
    { ...customerDraft({ name: 'Sun Traders', currency, party: 'supplier' }), opening: owing(3000_00) },
  ]);
  async function stock(name: string, unit: string, units: number, cost: number, usual: number) {
    const product = productDraft({ name, unit, currency, quantity: units * 1000, cost, price: usual });
    const productId = await addRecord(db, 'products', product);
    return (sold: number, price = usual) => ({ productId, name, quantity: sold * 1000, price });
  }
  const [rice, oil] = [
    await stock('Rice', 'kg', 50, 60_00, 70_00),
    await stock('Oil', 'L', 20, 160_00, 180_00),
  ];

  const inBox = { walletId: box, currency, date };
  const enter = (id: string, fields: Partial<EntryDraft>) =>
    saveEntry(db, undefined, { ...entryDraft(id, { date }), ...fields });
  await addCashMove(db, { ...inBox, kind: 'sale', amount: 2500_00 });
  const sale = {
    type: 'income',
    walletId: mobile,
    currency,
    date,
    categoryId: await shopCategory(db, 'sales'),
  } as const;
  await saveCashTrade(db, undefined, transactionDraft(sale), { lines: [rice(5)], discount: null });
  await enter(b, {
    lines: [rice(10), oil(2)],
    discount: { amount: 10_00 },
    paidNow: { amount: 400_00, walletId: box },
  });
  await enter(a, { kind: 'payment', amount: 1000_00, walletId: mobile });
  await enter(s, { lines: [rice(100, 62_00)], paidNow: { amount: 2000_00, walletId: box } });
  await addCashMove(db, { ...inBox, kind: 'goods', amount: 1800_00 });
  await addCashMove(db, { ...inBox, kind: 'expense', amount: 300_00, note: 'Electricity' });
  await enter(b, { kind: 'payment', mark: 'return', lines: [oil(1)] });
  await addCashMove(db, { ...inBox, kind: 'took', amount: 1500_00 });
  const side = (walletId: string) => ({ walletId, currency, amount: 1000_00 });
  await saveTransfer(db, undefined, { from: side(mobile), to: side(box), fee: 18_50, date, note: '' });
  await enter(a, { kind: 'payment', mark: 'writeOff', amount: 200_00 });
  return { box, mobile };
}

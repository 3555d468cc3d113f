import { addWallet } from '#/db/money/wallets';
import { addRecord } from '#/db/records';
import { closeDay } from '#/db/shop/cash/closings';
import { addCashMove } from '#/db/shop/cash/moves';
import { linesTotal } from '#/lib/shop/lines';
import type { Day } from '#/lib/time/days';
import { ITEMS_SINCE, openCreditBook } from './credit';
import { DAYS, type Desk, type Purse, type SampleDay } from './desk';
import { stockGoods } from './goods';

const CLOSED_DAYS = 10;
const SHORT_DAY = 4;

const PROJECT = [
  { on: 24, preset: 'services', kilos: 150 },
  { on: 19, preset: 'supplies', kilos: 170 },
  { on: 17, preset: 'transport', kilos: 14 },
  { on: 6, preset: 'services', kilos: 110 },
] as const;

/** Returns what writes one day of the shop. The owner takes her share to `home`. */
export async function openShop(desk: Desk, first: Day, home: Purse) {
  const { db, currency, book, price } = desk;
  const wallet = (kind: 'cash' | 'bank') => addWallet(db, { name: null, kind, scope: 'business' });
  const box = desk.open(await wallet('cash'), 'business', first, 600);
  const bank = desk.open(await wallet('bank'), 'business', first, 800);
  const goods = await stockGoods(desk);
  const tradeOnCredit = await openCreditBook(desk, box, goods);
  const name = desk.locale.t('sample.project');
  const projectId = await addRecord(db, 'projects', { name, client: null, status: 'active', currency });

  async function sellItems(date: Day): Promise<void> {
    const lines = goods.sell();
    const amount = linesTotal(lines);
    if (amount === 0) return;
    box.held += amount;
    const items = { lines, discount: null };
    await addCashMove(db, { kind: 'sale', walletId: box.walletId, amount, currency, date, items });
  }

  async function close({ date, ago }: SampleDay): Promise<void> {
    if (ago === SHORT_DAY) box.held -= Math.min(box.held, price(1));
    await desk.flush();
    await closeDay(db, { walletId: box.walletId, currency, date, counted: box.held });
  }

  return async (day: SampleDay): Promise<void> => {
    const { date, ago, ofMonth } = day;
    // Trade grows through the year, with a good and a slack season.
    const trade = 1 - (0.12 * ago) / DAYS + 0.08 * Math.sin(ago / 40);
    book(box, date, 'sales', price(60 * trade, 115 * trade));
    if (ago <= ITEMS_SINCE && ago % 2 === 0) await sellItems(date);
    await tradeOnCredit(day);
    for (const { on, preset, kilos } of PROJECT)
      if (ago === on) book(box, date, preset, price(kilos), projectId);
    if (ofMonth === 3) book(bank, date, 'rent', price(180));
    if (ofMonth === 15) book(box, date, 'bills', price(20, 40));
    if (ofMonth === 28) book(box, date, 'wages', price(150));
    if (ago % 7 === 3) await desk.transfer(box, home, date, price(45));
    if (box.held > price(1000)) await desk.transfer(box, bank, date, price(300));
    if (ago > 0 && ago <= CLOSED_DAYS) await close(day);
  };
}

import type { Party } from '@ledger/shared';
import { addRecord } from '#/db/records';
import { saveEntry } from '#/db/shop/saveEntry';
import type { MessageKey } from '#/i18n';
import { linesTotal, type Line } from '#/lib/shop/lines';
import { shiftDay, type Day } from '#/lib/time/days';
import type { Desk, Purse, SampleDay } from './desk';
import type { Goods } from './goods';

/** Sales list their items only in the last weeks: an item costs several times as much to write. */
export const ITEMS_SINCE = 40;

/** Each party takes credit once in `every` days, and settles `paysAfter` days later. */
const HABITS = {
  customer: { every: 18, paysAfter: 14, promises: 15 },
  supplier: { every: 14, paysAfter: 10, promises: 12 },
};

/** `last` is how many days ago the latest credit was. One who `stopped` has not paid for that many days. */
const PARTIES: { name: MessageKey; party: Party; kilos: number; last: number; stopped?: number }[] = [
  { name: 'sample.teaStall', party: 'customer', kilos: 30, last: 0 },
  { name: 'sample.canteen', party: 'customer', kilos: 60, last: 11 },
  { name: 'sample.bakery', party: 'customer', kilos: 40, last: 16 },
  { name: 'sample.barber', party: 'customer', kilos: 12, last: 4, stopped: 30 },
  { name: 'sample.tailor', party: 'customer', kilos: 18, last: 8, stopped: 100 },
  { name: 'sample.wholesaler', party: 'supplier', kilos: 520, last: 2 },
  { name: 'sample.mill', party: 'supplier', kilos: 380, last: 9 },
];

const NO_DETAILS = { phone: null, note: null, language: null, creditLimit: null, remindedAt: null };
const PLAIN_ENTRY = { mark: null, promisedDate: null, description: '', saleId: null, walletId: null };

async function openPage(desk: Desk, box: Purse, name: string, party: Party) {
  const { db, currency } = desk;
  const customerId = await addRecord(db, 'customers', {
    ...NO_DETAILS,
    party,
    name,
    currency,
    archived: false,
  });
  let due = 0;
  return {
    async credit(date: Day, sum: number, lines: Line[]): Promise<void> {
      const amount = linesTotal(lines) || sum;
      const promisedDate = shiftDay(date, HABITS[party].promises);
      due += amount;
      await saveEntry(db, undefined, {
        ...PLAIN_ENTRY,
        customerId,
        kind: 'credit',
        date,
        amount,
        promisedDate,
        lines,
      });
    },
    async settle(date: Day): Promise<void> {
      const [amount, change] = [due, party === 'customer' ? due : -due];
      if (amount === 0 || box.held + change < 0) return;
      box.held += change;
      due = 0;
      const { walletId } = box;
      await saveEntry(db, undefined, { ...PLAIN_ENTRY, customerId, kind: 'payment', date, amount, walletId });
    },
  };
}

/** Returns what writes one day of the credit book. */
export async function openCreditBook(desk: Desk, box: Purse, goods: Goods) {
  const pages: ((typeof PARTIES)[number] & Awaited<ReturnType<typeof openPage>>)[] = [];
  for (const one of PARTIES)
    pages.push({ ...one, ...(await openPage(desk, box, desk.locale.t(one.name), one.party)) });

  function linesOf(party: Party, ago: number): Line[] {
    if (party === 'supplier') return ago === 9 ? goods.restock(60) : [];
    return ago <= ITEMS_SINCE ? goods.sell() : [];
  }

  return async ({ date, ago }: SampleDay): Promise<void> => {
    for (const { party, kilos, last, stopped = 0, credit, settle } of pages) {
      const { every, paysAfter } = HABITS[party];
      if (ago % every === last) await credit(date, desk.price(kilos * 0.8, kilos * 1.2), linesOf(party, ago));
      if ((ago + paysAfter) % every === last && ago >= stopped) await settle(date);
    }
  };
}

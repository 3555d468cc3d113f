import { addRecord } from '#/db/records';
import type { Line } from '#/lib/shop/lines';
import type { Desk } from './desk';

const UNIT = 1000;
const LOW_STOCK = 10;
const COST_SHARE = 0.8;

const PRODUCTS = [
  { name: 'sample.rice', unit: 'sample.kilo', kilos: 1, stock: 150 },
  { name: 'sample.lentils', unit: 'sample.kilo', kilos: 2, stock: 60 },
  { name: 'sample.sugar', unit: 'sample.kilo', kilos: 1.6, stock: 70 },
  { name: 'sample.soap', unit: 'sample.piece', kilos: 0.8, stock: 90 },
  { name: 'sample.oil', unit: 'sample.litre', kilos: 3, stock: 24 },
] as const;

/** The shelves. The last product is never bought again, so that one is running low. */
export async function stockGoods({ db, locale: { t }, currency, price, random }: Desk) {
  const goods: (Omit<Line, 'quantity'> & { cost: number; left: number })[] = [];
  for (const { name, unit, kilos, stock } of PRODUCTS) {
    const details = { name: t(name), price: price(kilos), cost: price(kilos * COST_SHARE) };
    const productId = await addRecord(db, 'products', {
      ...details,
      unit: t(unit),
      sku: null,
      currency,
      quantity: stock * UNIT,
      lowStockAt: LOW_STOCK * UNIT,
      archived: false,
    });
    goods.push({ ...details, productId, left: stock });
  }

  let turn = 0;
  return {
    /** Two products in turn, or fewer once they are nearly sold out. */
    sell: (): Line[] =>
      [turn++, turn++].flatMap((index) => {
        const item = goods[index % goods.length]!;
        const units = 1 + Math.floor(random() * 4);
        if (item.left <= units + 2) return [];
        item.left -= units;
        return { ...item, quantity: units * UNIT };
      }),
    restock: (units: number): Line[] =>
      goods.slice(0, -1).map((item) => {
        item.left += units;
        return { ...item, price: item.cost, quantity: units * UNIT };
      }),
  };
}

export type Goods = Awaited<ReturnType<typeof stockGoods>>;

import type { MessageKey } from '#/i18n/messages';
import type { Picks, Scope } from '#/lib/history/filter';
import type { Kind } from '#/lib/history/kinds';
import { costOfGoods, salesOf, type CashLine, type ShopProfit } from './profit';

/** The records behind a line: some of a History book, a part of the Ledger tab, or the stock list. */
export type Behind = { scope: Scope; picks: Picks } | 'customers' | 'suppliers' | 'cash' | 'stock';

/** A line with `parts` is their sum. */
export interface ProfitLine {
  name: MessageKey;
  amount: number;
  behind?: Behind;
  parts?: ProfitLine[];
}

const isUsed = ({ amount }: ProfitLine) => amount !== 0;

/** What adds up to the profit, each with its sign. Screen and PDF both show these. */
export function profitLines(profit: ShopProfit): ProfitLine[] {
  const { customers, suppliers, categories } = profit;
  const cash = (name: MessageKey, line: CashLine, kind: 'income' | 'expense'): ProfitLine => ({
    name,
    amount: kind === 'income' ? profit[line] : 0 - profit[line],
    behind: { scope: 'cash', picks: { kinds: [kind], groupIds: categories[line] } },
  });
  const entries = (name: MessageKey, amount: number, scope: Scope, kind: Kind): ProfitLine => ({
    name,
    amount,
    behind: { scope, picks: { kinds: [kind] } },
  });

  const sales = [
    cash('cash.sale', 'cashSales', 'income'),
    entries('ledger.creditSale', customers.sold, 'business', 'sale'),
    entries('ledger.return', -customers.returns, 'business', 'return'),
    entries('ledger.discount', -customers.discounts, 'business', 'discount'),
  ];
  const goods: ProfitLine[] = [
    { name: 'profit.stockAtStart', amount: -profit.stockAtStart, behind: 'stock' },
    cash('preset.supplies', 'cashGoods', 'expense'),
    entries('suppliers.bought', -suppliers.sold, 'suppliers', 'purchase'),
    entries('ledger.return', suppliers.returns, 'suppliers', 'return'),
    entries('ledger.discount', suppliers.discounts, 'suppliers', 'discount'),
    { name: 'profit.stockAtEnd', amount: profit.stockAtEnd, behind: 'stock' },
  ];
  return [
    { name: 'preset.sales', amount: salesOf(profit), parts: sales.filter(isUsed) },
    { name: 'profit.costOfGoods', amount: 0 - costOfGoods(profit), parts: goods.filter(isUsed) },
    ...[
      cash('profit.otherIncome', 'otherIncome', 'income'),
      entries('profit.supplierWriteOffs', suppliers.writeOffs, 'suppliers', 'writeOff'),
      cash('profit.otherExpenses', 'otherExpenses', 'expense'),
      entries('ledger.writeOff', -customers.writeOffs, 'business', 'writeOff'),
    ].filter(isUsed),
  ];
}

/** How the shop stood at the end of the period. */
export const standingLines = ({
  cash,
  willGet,
  willGive,
  stockAtEnd,
  valuesStock,
}: ShopProfit): ProfitLine[] => [
  { name: 'profit.cash', amount: cash, behind: 'cash' },
  { name: 'cash.willGet', amount: willGet, behind: 'customers' },
  { name: 'suppliers.willGive', amount: willGive, behind: 'suppliers' },
  ...(valuesStock ? [{ name: 'stock.value', amount: stockAtEnd, behind: 'stock' } as const] : []),
];

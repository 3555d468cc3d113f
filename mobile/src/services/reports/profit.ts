import { shopProfit } from '#/db/shop/cash/profit';
import { stockNote } from '#/i18n/names/cash';
import { profitOf } from '#/lib/shop/profit';
import { profitLines, standingLines, type ProfitLine } from '#/lib/shop/profitLines';
import { caption, currencySubject, headline, strong, type Cell, type ReportReader } from './report';

export const profitReport: ReportReader = async (db, scope) => {
  const { locale, period, currency } = scope;
  const { t } = locale;
  const shop = await shopProfit(db, period, currency);
  const money = (amount: number) => locale.money(amount, currency);
  const lines = profitLines(shop);
  const standing = standingLines(shop);
  const empty = [...lines, ...standing].every(({ amount, parts }) => !amount && !parts?.length);

  const profit = profitOf(shop);
  const [result, tone] = profit < 0 ? ([t('profit.loss'), 'loss'] as const) : [t('project.profit')];
  const part = ({ name, amount }: ProfitLine): Cell[] => [[t(name)], [money(amount)], []];
  const rowsOf = ({ name, amount, parts = [] }: ProfitLine): Cell[][] => [
    [
      [strong(t(name)), name === 'profit.costOfGoods' && caption(stockNote(locale, shop) || '')],
      [],
      [strong(money(amount))],
    ],
    ...parts.map(part),
  ];
  const rows: Cell[][] = [
    ...lines.flatMap(rowsOf),
    [[strong(result)], [], [strong(money(profit), tone)]],
    [[caption(t('profit.atEnd'))], [], []],
    ...standing.map(({ name, amount }) => [[t(name)], [], [money(amount)]]),
  ];

  return {
    subject: currencySubject(scope),
    summary: empty
      ? undefined
      : {
          headline: headline(result, money(profit), tone),
          figures: lines.map(({ name, amount }) => [t(name), money(amount)]),
        },
    columns: [
      { title: t('ledger.description'), kind: 'text' },
      { title: t('common.amount'), kind: 'figure' },
      { title: t('reports.total'), kind: 'figure' },
    ],
    rows: empty ? [] : rows.map((row) => () => row),
    totals: [],
    empty,
  };
};

import type { Db } from '#/db/book';
import { listBudgets, type SpentBudget } from '#/db/budgets/budgets';
import { totalsBy } from '#/db/history/totals';
import { listCategories } from '#/db/money/categories';
import { categoryName } from '#/i18n/names/money';
import { budgetLevel, percentSpent } from '#/lib/budgets/usage';
import { monthOf, monthPeriod, type Period } from '#/lib/time/days';
import {
  caption,
  checkLength,
  currencySubject,
  strong,
  typed,
  type Cell,
  type ReportReader,
  type ReportScope,
} from './report';

/**
 * The budgets that the range touches, each over its own whole period, earliest first. A monthly one is listed for
 * this month and for each month that has transactions.
 */
async function budgetsDuring(db: Db, { period, currency, today }: ReportScope): Promise<SpentBudget[]> {
  const wholeMonths = {
    from: monthPeriod(monthOf(period.from)).from,
    to: monthPeriod(monthOf(period.to)).to,
  };
  const active = await totalsBy(db, 'personal', { period: wholeMonths, currency }, 'month');
  const touched = ({ from, to }: Period) => from <= period.to && to >= period.from;

  const found = new Map<string, SpentBudget>();
  for (const month of new Set([...active.map(({ key }) => key), monthOf(today)])) {
    for (const budget of await listBudgets(db, month)) {
      if (budget.currency === currency && touched(budget)) found.set(budget.id + budget.from, budget);
    }
  }
  return [...found.values()].sort((a, b) => Number(a.from > b.from) - Number(a.from < b.from));
}

/** There is no total: two budgets may count the same expense. */
export const budgetsReport: ReportReader = async (db, scope) => {
  const { locale, currency } = scope;
  const { t, money } = locale;
  const budgets = await budgetsDuring(db, scope);
  checkLength(budgets.length);
  const categories = new Map((await listCategories(db)).map((category) => [category.id, category]));

  function row(budget: SpentBudget): Cell[] {
    const { name, categoryId, amount, spent } = budget;
    const over = budgetLevel(budget) === 'over';
    const tone = over ? 'loss' : undefined;
    return [
      [
        typed(name),
        typed(
          categoryId ? categoryName(locale, categories.get(categoryId)) : t('budget.allExpenses'),
          'caption',
        ),
      ],
      [budget.period === 'monthly' ? locale.month(monthOf(budget.from)) : locale.period(budget)],
      [money(amount, currency)],
      [money(spent, currency)],
      [
        strong(locale.percent(percentSpent(budget)), tone),
        caption(
          t(over ? 'budget.over' : 'budget.left', { amount: money(Math.abs(amount - spent), currency) }),
          tone,
        ),
      ],
    ];
  }

  return {
    subject: currencySubject(scope),
    columns: [
      { title: t('common.name'), kind: 'text' },
      { title: t('budget.period'), kind: 'text' },
      { title: t('reports.limit'), kind: 'figure' },
      { title: t('reports.spent'), kind: 'figure' },
      { title: t('reports.used'), kind: 'figure' },
    ],
    rows: budgets.map((budget) => () => row(budget)),
    totals: [],
    empty: budgets.length === 0,
  };
};

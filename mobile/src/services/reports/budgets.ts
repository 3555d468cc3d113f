import type { Db } from '#/db/book';
import { budgetsDuring, type JudgedBudget } from '#/db/budgets/during';
import { totalsBy } from '#/db/history/totals';
import { listCategories } from '#/db/money/categories';
import { categoryName } from '#/i18n/names/money';
import { budgetLevel, percentSpent } from '#/lib/budgets/usage';
import { periodAround, samePeriod } from '#/lib/history/periods';
import { monthOf, monthPeriod, type Month } from '#/lib/time/days';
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

/** A monthly budget is listed up to this month, or to a later one that already has transactions. */
async function lastMonthListed(db: Db, { period, currency, today }: ReportScope): Promise<Month> {
  const wholeMonths = {
    from: monthPeriod(monthOf(period.from)).from,
    to: monthPeriod(monthOf(period.to)).to,
  };
  const active = await totalsBy(db, 'personal', { period: wholeMonths, currency }, 'month');
  return active.reduce((last, { key }) => (key > last ? key : last), monthOf(today));
}

/** There is no total: two budgets may count the same expense. */
export const budgetsReport: ReportReader = async (db, scope) => {
  const { locale, currency } = scope;
  const { t, money } = locale;
  const budgets = await budgetsDuring(db, scope.period, currency, await lastMonthListed(db, scope));
  checkLength(budgets.length);
  const categories = new Map((await listCategories(db)).map((category) => [category.id, category]));

  function row(budget: JudgedBudget): Cell[] {
    const { name, categoryId, categoryGone, amount, spent } = budget;
    const category = categoryId ? categoryName(locale, categories.get(categoryId)) : t('budget.allExpenses');
    const over = budgetLevel(budget) === 'over';
    const isMonth = budget.period === 'monthly' && samePeriod(budget, periodAround(budget.from, 'month'));
    const tone = over ? 'loss' : undefined;
    return [
      [typed(name), !categoryGone && category !== name && typed(category, 'caption')],
      [isMonth ? locale.month(monthOf(budget.from)) : locale.period(budget)],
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

import { findRows, type FoundTransaction } from '#/db/history/rows';
import { totalsOf } from '#/db/history/totals';
import { listCategories } from '#/db/money/categories';
import { categoryName } from '#/i18n/names/money';
import { netOf } from '#/lib/history/totals';
import { MONEY } from '#/lib/money/figures';
import {
  checkLength,
  currencySubject,
  headline,
  MOST_ROWS,
  strong,
  typed,
  type Cell,
  type ReportReader,
} from './report';

export const transactionsReport: ReportReader = async (db, scope) => {
  const { locale, period, currency } = scope;
  const { t, money, day } = locale;
  const filter = { ...scope.filter, period, currency };
  const [totals] = await totalsOf(db, 'personal', filter);
  checkLength(totals?.count ?? 0);
  const { rows } = await findRows(db, 'personal', filter, { size: MOST_ROWS, oldestFirst: true });
  const categories = new Map((await listCategories(db)).map((category) => [category.id, category]));

  function row(transaction: FoundTransaction): Cell[] {
    const { date, note, categoryId } = transaction;
    const { figure, amount } = MONEY.shareOf(transaction);
    const text = money(amount, currency);
    const described: Cell[] = [
      [day(date)],
      [typed(categoryName(locale, categories.get(categoryId ?? '')))],
      [typed(note)],
    ];
    switch (figure) {
      case 'income':
        return [...described, [{ text, tone: 'gain' }], []];
      case 'expense':
        return [...described, [], [text]];
      // It is neither income nor expense, so it stays out of both columns and their totals.
      case 'opening':
        return [[day(date)], [t('transaction.opening')], [text, typed(note, 'caption')]];
    }
  }

  const [income, expense] = [money(totals?.plus ?? 0, currency), money(totals?.minus ?? 0, currency)];
  return {
    subject: currencySubject(scope),
    summary: totals && {
      headline: headline(t('history.net'), money(netOf(totals), currency, { signed: true })),
      figures: [
        [t('common.income'), income],
        [t('common.expense'), expense],
      ],
    },
    columns: [
      { title: t('common.date'), kind: 'date' },
      { title: t('common.category'), kind: 'text' },
      { title: t('common.note'), kind: 'text' },
      { title: t('common.income'), kind: 'figure' },
      { title: t('common.expense'), kind: 'figure' },
    ],
    rows: rows.map((transaction) => () => row(transaction)),
    totals: totals ? [[[], [strong(t('reports.total'))], [], [strong(income)], [strong(expense)]]] : [],
    empty: !totals,
  };
};

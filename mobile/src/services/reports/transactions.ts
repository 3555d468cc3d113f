import { findRows, type FoundTransaction } from '#/db/history/rows';
import { totalsOf } from '#/db/history/totals';
import { listCategories } from '#/db/money/categories';
import { categoryName } from '#/i18n/names/money';
import { netOf } from '#/lib/history/totals';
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
  const [totals] = await totalsOf(db, 'personal', { period, currency });
  checkLength(totals?.count ?? 0);
  const { rows } = await findRows(
    db,
    'personal',
    { period, currency },
    { size: MOST_ROWS, oldestFirst: true },
  );
  const categories = new Map((await listCategories(db)).map((category) => [category.id, category]));

  function row({ date, type, amount, note, categoryId, opening }: FoundTransaction): Cell[] {
    // An opening balance is neither income nor expense, so it stays out of both columns and their totals.
    if (opening) {
      const signed = money(type === 'income' ? amount : -amount, currency);
      return [[day(date)], [t('transaction.opening')], [signed, typed(note, 'caption')]];
    }
    return [
      [day(date)],
      [typed(categoryName(locale, categories.get(categoryId ?? '')))],
      [typed(note)],
      [type === 'income' && { text: money(amount, currency), tone: 'gain' }],
      [type === 'expense' && money(amount, currency)],
    ];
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

import { findRows, type FoundTransaction } from '#/db/history/rows';
import { totalsOf } from '#/db/history/totals';
import { listCategories } from '#/db/money/categories';
import { listWallets } from '#/db/money/wallets';
import { categoryName } from '#/i18n/names/money';
import { markName, placeName, walletNames } from '#/i18n/names/wallets';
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

export const transactionsReport =
  (book: 'personal' | 'cash'): ReportReader =>
  async (db, scope) => {
    const { locale, period, currency } = scope;
    const { t, money, day } = locale;
    const filter = { ...scope.filter, period, currency };
    const [totals] = await totalsOf(db, book, filter);
    checkLength(totals?.count ?? 0);
    const { rows } = await findRows(db, book, filter, { size: MOST_ROWS, oldestFirst: true });
    const categories = new Map((await listCategories(db)).map((category) => [category.id, category]));

    const wallets = await listWallets(db);
    const names = walletNames(locale, wallets);

    function row(transaction: FoundTransaction): Cell[] {
      const { date, note, categoryId, other } = transaction;
      const { figure, amount } = MONEY.shareOf(transaction);
      const [mark, category] = [
        markName(locale, transaction),
        categoryName(locale, categories.get(categoryId ?? '')),
      ];
      const place = placeName(locale, transaction, (id) => names.get(id) ?? '');
      const what: Cell = [
        typed(mark ?? category),
        ...(mark && categoryId ? [typed(category, 'caption')] : []),
        ...(wallets.length > 1 ? [typed(place, 'caption')] : []),
      ];
      const text = money(other?.scope === transaction.scope ? transaction.amount : amount, currency);
      if (figure === 'income') return [[day(date)], what, [typed(note)], [{ text, tone: 'gain' }], []];
      if (figure === 'expense') return [[day(date)], what, [typed(note)], [], [text]];
      // It is neither income nor expense, so it stays out of both columns and their totals.
      const exchanged = other && other.currency !== currency ? [money(other.amount, other.currency)] : [];
      return [[day(date)], what, [text, ...exchanged, typed(note, 'caption')]];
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

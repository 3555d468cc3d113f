import { summarize } from '#/db/history/figures';
import { findRows } from '#/db/history/rows';
import { entryName } from '#/i18n/names/shop';
import { forParty } from '#/i18n/names/suppliers';
import { PARTY_OF } from '#/lib/history/filter';
import { flowsOf, netOf } from '#/lib/history/totals';
import { sumBy } from '#/lib/lists';
import { TRADE } from '#/lib/shop/figures';
import {
  checkLength,
  currencySubject,
  headline,
  MOST_ROWS,
  strong,
  typed,
  type ReportReader,
} from './report';

/** The entries of every customer or supplier, one a line, as History lists them. */
export const entriesReport =
  (book: 'business' | 'suppliers'): ReportReader =>
  async (db, scope) => {
    const { period, currency } = scope;
    const locale = forParty(scope.locale, PARTY_OF[book]);
    const { t, money, day } = locale;
    const filter = { ...scope.filter, period, currency };
    const summary = (await summarize(db, { scope: book, filter })).find(({ totals }) => totals.count > 0);
    checkLength(summary?.totals.count ?? 0);
    const { rows } = await findRows(db, book, filter, { size: MOST_ROWS, oldestFirst: true });
    const signed = (amount: number) => money(amount, currency, { signed: true });
    const total = sumBy(rows, (entry) => TRADE.effectOf(entry));

    return {
      subject: currencySubject(scope),
      summary: summary && {
        headline: headline(t('history.net'), signed(netOf(summary.totals))),
        figures: flowsOf(book, summary).map(({ name, amount }) => [t(name), money(amount, currency)]),
      },
      columns: [
        { title: t('common.date'), kind: 'date' },
        { title: t('ledger.customer'), kind: 'text' },
        { title: t('ledger.description'), kind: 'text' },
        { title: t('common.amount'), kind: 'figure' },
      ],
      rows: rows.map((entry) => () => [
        [day(entry.date)],
        [typed(entry.customerName)],
        [entryName(locale, entry), typed(entry.description, 'caption')],
        [signed(TRADE.effectOf(entry))],
      ]),
      totals: summary ? [[[], [strong(t('reports.total'))], [], [strong(signed(total))]]] : [],
      empty: !summary,
    };
  };

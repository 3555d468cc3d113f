import type { Db } from '#/db/book';
import { monthNumberOf, monthOf } from '#/lib/time/days';
import {
  currencySubject,
  headline,
  strong,
  typed,
  type Cell,
  type Report,
  type ReportReader,
  type ReportScope,
} from '#/services/reports/report';
import { monthLines, type NamedLine } from './lines';

/** Twelve columns of amounts do not fit across a page, so each half of the year has its own pages. */
const MONTHS_ACROSS = 6;

async function halfYear(db: Db, scope: ReportScope, start: number): Promise<Report> {
  const { locale, period, currency, book = 'personal' } = scope;
  const { t, money, monthNames } = locale;
  const table = await monthLines(db, locale, { scope: book, currency }, monthOf(period.from));
  const { months, groupTitle, lines, net, empty } = table;

  // A thirteenth month joins the second half.
  const shown = <Item>(items: Item[]) => (start ? items.slice(start) : items.slice(0, MONTHS_ACROSS));
  const cells = ({ figure, group, amounts, total }: NamedLine): Cell[] => [
    [group === undefined ? strong(figure) : typed(group)],
    ...[...shown(amounts), total].map((amount) => {
      const text = money(amount, currency);
      return [group === undefined ? strong(text) : amount !== 0 && text];
    }),
  ];
  return {
    subject: [...currencySubject(scope), t(book === 'personal' ? 'history.personal' : 'history.business')],
    summary: start
      ? undefined
      : {
          headline: headline(net.figure, money(net.total, currency, { signed: true })),
          figures: lines
            .filter(({ group }) => group === undefined)
            .map(({ figure, total }) => [figure, money(total, currency)]),
        },
    columns: [
      { title: groupTitle, kind: 'text' },
      ...shown(months).map((month) => ({
        title: monthNames.short[monthNumberOf(month) - 1] ?? '',
        kind: 'figure' as const,
      })),
      { title: t('trends.wholeYear'), kind: 'figure' },
    ],
    rows: empty ? [] : lines.map((line) => () => cells(line)),
    totals: empty ? [] : [cells(net)],
    empty,
  };
}

export const halfYearReports = [0, MONTHS_ACROSS].map(
  (start): ReportReader =>
    (db, scope) =>
      halfYear(db, scope, start),
);

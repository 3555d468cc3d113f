import type { Party } from '@ledger/shared';
import { periodStandings, type PeriodStanding } from '#/db/shop/statements';
import { forParty } from '#/i18n/names/suppliers';
import { sumBy } from '#/lib/lists';
import { TRADE, totalDues, type Trade } from '#/lib/shop/figures';
import { balanceFigures, balanceCell, closingHeadline, totalPayments, type Balances } from './dues';
import {
  checkLength,
  currencySubject,
  strong,
  typed,
  type Cell,
  type ReportReader,
  type ReportScope,
} from './report';

function figures(
  scope: ReportScope,
  { broughtForward, trade, closing }: Balances,
  variant?: 'strong',
): Cell[] {
  const amount = (value: number): Cell => [{ text: scope.locale.money(value, scope.currency), variant }];
  return [
    balanceCell(scope, broughtForward, variant),
    amount(totalDues(trade)),
    amount(totalPayments(trade)),
    balanceCell(scope, closing, variant),
  ];
}

function together(standings: PeriodStanding[]): Balances {
  const trade = { ...TRADE.none };
  for (const part of Object.keys(trade) as (keyof Trade)[])
    trade[part] = sumBy(standings, (one) => one.trade[part]);
  return {
    broughtForward: sumBy(standings, (one) => one.broughtForward),
    trade,
    closing: sumBy(standings, (one) => one.closing),
  };
}

/** Each customer, or supplier, who has an entry in the period or a balance at its end, highest due first. */
export const ledgerReport =
  (party: Party): ReportReader =>
  async (db, given) => {
    const scope = { ...given, locale: forParty(given.locale, party) };
    const { locale, period, currency } = scope;
    const { t, money } = locale;
    const standings = (await periodStandings(db, period, { currency, party })).filter(
      ({ count, closing }) => count || closing,
    );
    checkLength(standings.length);
    const all = together(standings);
    const toCollect = sumBy(standings, ({ closing }) => Math.max(closing, 0));
    const advances = toCollect - all.closing;

    return {
      subject: currencySubject(scope),
      summary: {
        headline: [
          ...closingHeadline(scope, all.closing),
          advances > 0 &&
            t('messages.figure', { name: t('ledger.toCollect'), value: money(toCollect, currency) }),
          advances > 0 &&
            t('messages.figure', { name: t('ledger.advancesHeld'), value: money(advances, currency) }),
        ],
        figures: balanceFigures(scope, all),
      },
      columns: [
        { title: t('ledger.customer'), kind: 'text' },
        { title: t('ledger.broughtForward'), kind: 'figure' },
        { title: t('reports.credit'), kind: 'figure' },
        { title: t('reports.paid'), kind: 'figure' },
        { title: t('ledger.closing'), kind: 'figure' },
      ],
      rows: standings.map((standing) => () => [
        [typed(standing.name), standing.phone && typed(locale.phone(standing.phone), 'caption')],
        ...figures(scope, standing),
      ]),
      totals: standings.length ? [[[strong(t('reports.total'))], ...figures(scope, all, 'strong')]] : [],
      empty: standings.every(({ count }) => count === 0),
    };
  };

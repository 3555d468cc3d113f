import type { Party } from '@ledger/shared';
import { periodStandings, type PeriodStanding } from '#/db/shop/statements';
import { forParty } from '#/i18n/names/suppliers';
import { TRADE, totalDues, type Trade } from '#/lib/shop/figures';
import { accountFigures, balanceCell, closingHeadline, totalPayments, type Account } from './dues';
import {
  checkLength,
  currencySubject,
  strong,
  sumOf,
  typed,
  type Cell,
  type ReportReader,
  type ReportScope,
} from './report';

function figures(
  scope: ReportScope,
  { broughtForward, trade, closing }: Account,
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

function together(accounts: PeriodStanding[]): Account {
  const trade = { ...TRADE.none };
  for (const part of Object.keys(trade) as (keyof Trade)[])
    trade[part] = sumOf(accounts, (one) => one.trade[part]);
  return {
    broughtForward: sumOf(accounts, (one) => one.broughtForward),
    trade,
    closing: sumOf(accounts, (one) => one.closing),
  };
}

/** Each customer, or supplier, who has an entry in the period or a balance at its end, highest due first. */
export const ledgerReport =
  (party: Party): ReportReader =>
  async (db, given) => {
    const scope = { ...given, locale: forParty(given.locale, party) };
    const { locale, period, currency } = scope;
    const { t, money } = locale;
    const accounts = (await periodStandings(db, period, { currency, party })).filter(
      ({ count, closing }) => count || closing,
    );
    checkLength(accounts.length);
    const all = together(accounts);
    const toCollect = sumOf(accounts, ({ closing }) => Math.max(closing, 0));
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
        figures: accountFigures(scope, all),
      },
      columns: [
        { title: t('ledger.customer'), kind: 'text' },
        { title: t('ledger.broughtForward'), kind: 'figure' },
        { title: t('reports.credit'), kind: 'figure' },
        { title: t('reports.paid'), kind: 'figure' },
        { title: t('ledger.closing'), kind: 'figure' },
      ],
      rows: accounts.map((account) => () => [
        [typed(account.name), account.phone && typed(locale.phone(account.phone), 'caption')],
        ...figures(scope, account),
      ]),
      totals: accounts.length ? [[[strong(t('reports.total'))], ...figures(scope, all, 'strong')]] : [],
      empty: accounts.every(({ count }) => count === 0),
    };
  };

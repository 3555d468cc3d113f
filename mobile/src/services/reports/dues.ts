import type { PeriodStanding } from '#/db/shop/statements';
import { balanceText, reductions } from '#/i18n/names/shop';
import { TRADE, totalDues, type Trade } from '#/lib/shop/figures';
import { caption, headline, type Cell, type Report, type ReportScope } from './report';

// What a statement and the ledger summary have in common.

export type Balances = Pick<PeriodStanding, 'broughtForward' | 'trade' | 'closing'>;

/** All that lowered the due: money collected, discounts and the like, and an opening advance. */
export const totalPayments = (trade: Trade): number => totalDues(trade) - TRADE.balanceOf(trade);

/** Due or advance is said in a word, since a minus sign would not tell who owes whom. */
export const balanceCell = ({ locale, currency }: ReportScope, balance: number, variant?: 'strong'): Cell => [
  { text: locale.money(Math.abs(balance), currency), variant },
  balance > 0 && caption(locale.t('ledger.due')),
  balance < 0 && caption(locale.t('ledger.advance'), 'gain'),
];

/** The way from the balance brought forward to the closing one. The lines add up to it. */
export function balanceFigures({ locale, currency }: ReportScope, { broughtForward, trade }: Balances) {
  const { t, money } = locale;
  const change = (label: string, amount: number): [string, string] => [
    label,
    money(amount, currency, { signed: true }),
  ];
  const figures: NonNullable<Report['summary']>['figures'] = [
    [t('ledger.broughtForward'), money(broughtForward, currency)],
  ];
  if (trade.openingDue) figures.push(change(t('ledger.openingDue'), trade.openingDue));
  if (trade.openingAdvance) figures.push(change(t('ledger.openingAdvance'), -trade.openingAdvance));
  figures.push(change(t('ledger.creditGiven'), trade.sold), change(t('reports.received'), -trade.collected));
  for (const [label, amount] of reductions(trade)) figures.push(change(t(label), -amount));
  return figures;
}

export function closingHeadline({ locale, currency }: ReportScope, closing: number): Cell {
  const tone = closing > 0 ? 'loss' : 'gain';
  return headline(locale.t('ledger.closing'), balanceText(locale, closing, currency), tone);
}

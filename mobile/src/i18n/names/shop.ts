import type { LedgerEntry } from '@ledger/shared';
import type { Locale } from '#/i18n/locale';
import type { MessageKey } from '#/i18n/messages';
import type { Trade } from '#/lib/shop/figures';

export const MARK_NAMES = {
  discount: 'ledger.discount',
  return: 'ledger.return',
  writeOff: 'ledger.writeOff',
} as const;

export type NamedFigure = [label: MessageKey, value: number];

export const unlessZero = (...figures: NamedFigure[]) => figures.filter(([, value]) => value !== 0);

/** What lowered the dues although no money was paid. */
export const reductions = (trade: Trade): NamedFigure[] =>
  unlessZero(
    [MARK_NAMES.discount, trade.discounts],
    [MARK_NAMES.return, trade.returns],
    [MARK_NAMES.writeOff, trade.writeOffs],
  );

/** The ageing bands, youngest first. */
export const BAND_NAMES = ['ledger.band1', 'ledger.band2', 'ledger.band3', 'ledger.band4'] as const;

/** What kind of entry it is: "Credit sale", "Opening due", "Discount". */
export function entryName({ t }: Locale, { kind, mark }: Pick<LedgerEntry, 'kind' | 'mark'>): string {
  if (kind === 'credit') return t(mark === 'opening' ? 'ledger.openingDue' : 'ledger.creditSale');
  if (mark === 'opening') return t('ledger.openingAdvance');
  return t(mark ? MARK_NAMES[mark] : 'ledger.payment');
}

/** Who owes whom, in words and never by a sign: "$400 due", "$50 advance", "Settled". */
export function balanceText({ t, money }: Locale, balance: number, currency: string): string {
  if (balance === 0) return t('ledger.settled');
  return t(balance > 0 ? 'ledger.amountDue' : 'ledger.amountAdvance', {
    amount: money(Math.abs(balance), currency),
  });
}

/** The word that stands beside a balance shown without its sign. */
export const standingWord = ({ t }: Locale, balance: number): string =>
  t(balance > 0 ? 'ledger.due' : balance < 0 ? 'ledger.advance' : 'ledger.settled');

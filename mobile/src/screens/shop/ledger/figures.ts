import type { Dues } from '#/db/shop/dues';
import type { MessageKey } from '#/i18n';
import { totalDues, type Trade } from '#/lib/shop/figures';

export type NamedFigure = [label: MessageKey, value: number];

const unlessZero = (...figures: NamedFigure[]) => figures.filter(([, value]) => value !== 0);

/** The first, less all the others, is the outstanding amount. */
export const allTimeFigures = (trade: Trade): NamedFigure[] => [
  ['ledger.totalDues', totalDues(trade)],
  ['ledger.totalCollected', trade.collected],
  ...unlessZero(['ledger.reduced', trade.reduced], ['ledger.openingAdvance', trade.openingAdvance]),
];

/** The first, less the second, is the outstanding amount. */
export const splitFigures = ({ toCollect, advances }: Dues): NamedFigure[] => [
  ['ledger.toCollect', toCollect],
  ['ledger.advancesHeld', advances],
];

/** A period's trade, which opening balances are no part of. */
export const tradeFigures = (trade: Trade): NamedFigure[] => [
  ['ledger.creditGiven', trade.sold],
  ['ledger.collected', trade.collected],
  ...unlessZero(['ledger.reduced', trade.reduced]),
];

export const openingFigures = (trade: Trade): NamedFigure[] =>
  unlessZero(['ledger.openingDue', trade.openingDue], ['ledger.openingAdvance', trade.openingAdvance]);

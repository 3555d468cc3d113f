import type { Dues } from '#/db/shop/dues';
import { reductions, unlessZero, type NamedFigure } from '#/i18n/names/shop';
import { totalDues, type Trade } from '#/lib/shop/figures';

export const mainFigures = (trade: Trade): NamedFigure[] => [
  ['ledger.totalDues', totalDues(trade)],
  ['ledger.totalCollected', trade.collected],
];

/** The first, less all the others, is the outstanding amount. */
export const allTimeFigures = (trade: Trade): NamedFigure[] => [
  ...mainFigures(trade),
  ...reductions(trade),
  ...unlessZero(['ledger.openingAdvance', trade.openingAdvance]),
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
  ...reductions(trade),
];

export const openingFigures = (trade: Trade): NamedFigure[] =>
  unlessZero(['ledger.openingDue', trade.openingDue], ['ledger.openingAdvance', trade.openingAdvance]);

import type { Repeat } from '@ledger/shared';
import type { Locale } from '#/i18n/locale';
import type { Rhythm } from '#/lib/money/repeats';

const RHYTHMS = {
  week: ['repeat.weekly', 'repeat.weeks'],
  month: ['repeat.monthly', 'repeat.months'],
  year: ['repeat.yearly', 'repeat.years'],
} as const;

/** "Every month", "Every 2 weeks". */
export function rhythmName({ t }: Locale, { unit, every }: Rhythm): string {
  const [each, several] = RHYTHMS[unit];
  return every === 1 ? t(each) : t(several, { count: every });
}

const CONFIRMATIONS = { expense: 'repeat.paid', income: 'repeat.received', transfer: 'common.done' } as const;

/** What she says when one of its days has happened. */
export const confirmationName = ({ t }: Locale, { type }: Pick<Repeat, 'type'>): string =>
  t(CONFIRMATIONS[type]);

import type { Repeat } from '@ledger/shared';
import type { Plan } from '#/db/money/repeats/save';
import type { Locale } from '#/i18n';
import { readEvery } from '#/lib/money/repeats';
import { accepted } from '#/lib/refusal';

/** A form's fields for a plan. With no `unit`, the booking does not repeat. */
export const planValues = ({ digits }: Locale, plan?: Partial<Plan> | null) => ({
  unit: (plan?.unit ?? null) as Repeat['unit'] | null,
  every: digits(plan?.every ?? 1),
  until: plan?.until ?? null,
  savesItself: plan?.savesItself ?? false,
});

export function readPlan({ unit, every, until, savesItself }: ReturnType<typeof planValues>): Plan | null {
  return unit && { unit, every: accepted('every', readEvery(every)), until, savesItself };
}

import type { Locale } from '#/i18n';
import { isTradedWhole } from '#/lib/money/currencies';
import { inSteps, type Progress } from '#/lib/progress';
import type { Report, ReportScope } from './report';

/** A column lines up only if all its amounts have decimals or none has, so one with a fraction gives them to all. */
export async function linedUp(
  scope: ReportScope,
  read: (scope: ReportScope) => Promise<Report>,
  progress: Progress,
) {
  if (!isTradedWhole(scope.currency)) return read(scope);
  const { locale } = scope;
  const readWith = (money: Locale['money']) => read({ ...scope, locale: { ...locale, money } });

  let fraction = false;
  const report = await readWith((amount, currency, options) => {
    fraction ||= currency === scope.currency && amount % 100 !== 0;
    return locale.money(amount, currency, options);
  });
  const rows = await inSteps(report.rows, (row) => (fraction ? [] : row()), progress);
  if (!fraction) return { ...report, rows: rows.map((cells) => () => cells) };
  return readWith((amount, currency, options) =>
    locale.money(amount, currency, { ...options, decimals: true }),
  );
}

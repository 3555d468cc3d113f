import type { Settings } from '@ledger/shared';
import type { Db } from '#/db/book';
import { cashDays } from '#/db/shop/cash/day';
import { shopDay } from '#/db/shop/cash/summary';
import { shopWallets } from '#/db/shop/cash/wallets';
import type { Locale } from '#/i18n';
import { chatLines } from '#/i18n/bidi';
import { closingText, dayFlows } from '#/i18n/names/cash';
import type { NamedFigure } from '#/i18n/names/shop';
import { walletName } from '#/i18n/names/wallets';
import type { Day } from '#/lib/time/days';

/** The shop's day as plain text: what was sold and is owed, and then each wallet. */
export async function daySummary(db: Db, locale: Locale, settings: Settings, date: Day): Promise<string> {
  const { t, money } = locale;
  const lines = (figures: NamedFigure[], currency: string) =>
    figures.map(([label, value]) =>
      t('cash.summaryLine', { label: t(label), amount: money(value, currency) }),
    );

  const parts = [[settings.businessName, locale.dayInFull(date)]];
  for (const { currency, sales, collected, willGet, willGive } of await shopDay(db, date)) {
    const figures: NamedFigure[] = [
      ['preset.sales', sales],
      ['ledger.collected', collected],
      ['cash.willGet', willGet],
      ['suppliers.willGive', willGive],
    ];
    parts.push(lines(figures, currency));
  }
  for (const wallet of await shopWallets(db)) {
    for (const day of await cashDays(
      db,
      { walletId: wallet.id, date },
      wallet.currency ?? settings.defaultCurrency,
    )) {
      const { currency, expected, counted, cameIn, wentOut } = day;
      if (wallet.archived && !expected && !cameIn && !wentOut) continue;
      parts.push([
        walletName(locale, wallet),
        ...lines([...dayFlows(day), ['cash.expected', expected]], currency),
        ...(counted === null
          ? []
          : [...lines([['cash.counted', counted]], currency), closingText(locale, day)]),
      ]);
    }
  }
  return parts.map((part) => chatLines(part.filter(Boolean), locale.direction)).join('\n\n');
}

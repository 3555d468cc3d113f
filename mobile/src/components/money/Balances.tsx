import { Fragment } from 'react';
import type { Balance } from '#/db/money/totals';
import { useLocale } from '#/i18n';
import { Divider, Stack } from '#/kit/layout/Layout';
import { Amount } from '#/kit/text/Amount';
import { Text } from '#/kit/text/Text';
import { defaultFirst } from '#/lib/money/byCurrency';
import { useSettings } from '#/stores/settings';

/** A balance for each currency. They are never added together. */
export function Balances({
  balances,
  testID,
}: {
  balances: (Balance & { ahead?: number })[];
  testID: string;
}) {
  const { t, currencyName, money } = useLocale();
  const shown = defaultFirst(balances, useSettings().defaultCurrency, { balance: 0 });
  return shown.map(({ currency, balance, ahead }, index) => (
    <Fragment key={currency}>
      {index > 0 && <Divider />}
      <Stack gap="none" accessible testID={`${testID}-${currency}`}>
        <Text variant="label" tone="inkSoft">
          {shown.length > 1 ? t('home.balanceIn', { currency: currencyName(currency) }) : t('common.balance')}
        </Text>
        <Amount
          value={balance}
          currency={currency}
          variant={index === 0 ? 'balance' : 'heading'}
          tone={balance < 0 ? 'lossInk' : 'ink'}
        />
        {!!ahead && (
          <Text variant="caption" tone="inkSoft">
            {t('home.datedAhead', { amount: money(ahead, currency, { signed: true }) })}
          </Text>
        )}
      </Stack>
    </Fragment>
  ));
}

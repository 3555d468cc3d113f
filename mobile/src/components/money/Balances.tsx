import { Fragment } from 'react';
import type { Balance } from '#/db/money/totals';
import { useLocale } from '#/i18n';
import { Divider, Stack } from '#/kit/layout/Layout';
import { Amount } from '#/kit/text/Amount';
import { Text } from '#/kit/text/Text';
import { defaultFirst } from '#/lib/money/byCurrency';
import { useSettings } from '#/stores/settings';

type Shown = (Balance & { ahead?: number })[];

/** Each balance with the words above and beneath it, the default currency's first. */
export function useBalanceLines(balances: Shown) {
  const { t, currencyName, money } = useLocale();
  const shown = defaultFirst(balances, useSettings().defaultCurrency, { balance: 0 });
  return shown.map(({ currency, balance, ahead }) => ({
    currency,
    balance,
    title: shown.length > 1 ? t('home.balanceIn', { currency: currencyName(currency) }) : t('common.balance'),
    remark: ahead ? t('home.datedAhead', { amount: money(ahead, currency, { signed: true }) }) : undefined,
  }));
}

/** A balance for each currency. They are never added together. */
export function Balances({ balances, testID }: { balances: Shown; testID: string }) {
  return useBalanceLines(balances).map(({ currency, balance, title, remark }, index) => (
    <Fragment key={currency}>
      {index > 0 && <Divider />}
      <Stack gap="none" accessible testID={`${testID}-${currency}`}>
        <Text variant="label" tone="inkSoft">
          {title}
        </Text>
        <Amount
          value={balance}
          currency={currency}
          variant={index === 0 ? 'balance' : 'heading'}
          tone={balance < 0 ? 'lossInk' : 'ink'}
        />
        {remark && (
          <Text variant="caption" tone="inkSoft">
            {remark}
          </Text>
        )}
      </Stack>
    </Fragment>
  ));
}

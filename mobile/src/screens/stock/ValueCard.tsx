import { stockValue } from '#/db/stock/value';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { withoutCostText } from '#/i18n/names/stock';
import { Card } from '#/kit/layout/Card';
import { Stack } from '#/kit/layout/Layout';
import { Text } from '#/kit/text/Text';
import { useToday } from '#/platform/today';

/** A shop that gives no costs sees nothing of this. */
export function ValueCard() {
  const locale = useLocale();
  const values = useRead(stockValue, useToday()) ?? [];
  const valued = values.filter(({ value }) => value > 0);
  if (valued.length === 0) return null;
  const leftOut = withoutCostText(
    locale,
    values.flatMap(({ withoutCost }) => withoutCost),
  );
  return (
    <Card>
      <Stack gap="none" accessible testID="stock-value">
        <Text variant="label" tone="inkSoft">
          {locale.t('stock.value')}
        </Text>
        {valued.map(({ currency, value }) => (
          <Text key={currency} variant="heading">
            {locale.money(value, currency)}
          </Text>
        ))}
      </Stack>
      {leftOut && (
        <Text variant="caption" tone="inkSoft">
          {leftOut}
        </Text>
      )}
    </Card>
  );
}

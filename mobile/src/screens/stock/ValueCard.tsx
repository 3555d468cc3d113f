import type { StockValue } from '#/db/stock/value';
import { useLocale } from '#/i18n';
import { withoutCostText } from '#/i18n/names/stock';
import { Card } from '#/kit/layout/Card';
import { Stack } from '#/kit/layout/Layout';
import { Text } from '#/kit/text/Text';

/** A shop that gives no costs sees nothing of this. */
export function ValueCard({ values }: { values: StockValue[] }) {
  const locale = useLocale();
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

import type { Customer } from '@ledger/shared';
import { StyleSheet } from 'react-native';
import { periodStandings } from '#/db/shop/statements';
import { useRead } from '#/hooks/useRead';
import { useLocale, type MessageKey } from '#/i18n';
import { balanceText } from '#/i18n/names/shop';
import { forParty } from '#/i18n/names/suppliers';
import { Card } from '#/kit/layout/Card';
import { Divider, Line } from '#/kit/layout/Layout';
import { Text } from '#/kit/text/Text';
import type { Period } from '#/lib/time/days';
import { FigureLines } from '#/screens/shop/ledger/FigureLines';
import { openingFigures, tradeFigures } from '#/screens/shop/ledger/figures';

/** How the balance brought forward became the closing balance. */
export function PeriodTotals({
  customer: { id: customerId, party },
  period,
}: {
  customer: Customer;
  period: Period;
}) {
  const locale = forParty(useLocale(), party);
  const standing = useRead(periodStandings, period, { customerId })?.[0];
  if (!standing) return null;
  const { currency, trade } = standing;

  const balanceLine = (label: MessageKey, balance: number) => (
    <Line spread wrap accessible testID={label} style={styles.line}>
      <Text variant="label" tone="inkSoft">
        {locale.t(label)}
      </Text>
      <Text variant="button">{balanceText(locale, balance, currency)}</Text>
    </Line>
  );
  return (
    <Card>
      {balanceLine('ledger.broughtForward', standing.broughtForward)}
      <FigureLines
        figures={[...openingFigures(trade), ...tradeFigures(trade)]}
        currency={currency}
        party={party}
      />
      <Divider />
      {balanceLine('ledger.closing', standing.closing)}
    </Card>
  );
}

const styles = StyleSheet.create({ line: { rowGap: 0 } });

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Summary } from '#/db/history/figures';
import { useLocale } from '#/i18n';
import { Line } from '#/kit/layout/Layout';
import { Amount, Figure } from '#/kit/text/Amount';
import { Text } from '#/kit/text/Text';
import { PARTY_OF, type Scope } from '#/lib/history/filter';
import { flowsOf, netOf } from '#/lib/history/totals';
import { textScale } from '#/platform/host';
import { SCOPE_WORDS } from '#/screens/history/words';
import { space } from '#/theme';

/** Roughly, in dp: an amount's character, and the margins and gaps of three columns. */
const CHARACTER_WIDTH = { button: 8.5, label: 7 };
type Variant = keyof typeof CHARACTER_WIDTH;
const MARGINS = 72;
const ALIGNED = ['flex-start', 'center', 'flex-end'] as const;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Whether the figures of every currency fit in three columns, so that a card has one layout throughout. */
export function useFitsSideBySide(summaries: Summary[], variant: Variant): boolean {
  const { money } = useLocale();
  const { width } = useWindowDimensions();
  return summaries.every(({ currency, totals }) =>
    [totals.plus, totals.minus, netOf(totals)].every((value) => {
      const { length } = money(value, currency).replace(DIRECTION_MARKS, '');
      return length * ALIGNED.length * CHARACTER_WIDTH[variant] * textScale() <= width - MARGINS;
    }),
  );
}

interface Props extends Summary {
  scope: Scope;
  sideBySide: boolean;
  variant?: Variant;
}

/** In, out and net, in the order that adds up: in three columns, or in one when the amounts are too long. */
export function Flows({ scope, sideBySide, variant, ...summary }: Props) {
  const { t } = useLocale();
  const { currency, totals } = summary;
  const gain = PARTY_OF[scope] ? 1 : 0;
  const figures = [
    ...flowsOf(scope, summary).map(({ name, amount }, index) => ({
      label: t(name),
      value: amount,
      tone: index === gain ? ('gainInk' as const) : undefined,
    })),
    { label: t('history.net'), value: netOf(totals), signed: true },
  ];
  if (!sideBySide)
    return figures.map((figure, index) => (
      <Figure key={index} {...figure} currency={currency} variant="label" />
    ));
  return (
    <Line wrap gap="none" style={styles.columns}>
      {figures.map(({ label, ...amount }, index) => (
        <View key={index} accessible style={[styles.column, { alignItems: ALIGNED[index % ALIGNED.length] }]}>
          <Text variant="caption" tone="inkSoft">
            {label}
          </Text>
          <Amount currency={currency} variant={variant} {...amount} />
        </View>
      ))}
    </Line>
  );
}

/** The flows, and the balances that they lead from and to. */
export function CurrencySummary(props: Props) {
  const { t, money } = useLocale();
  const { scope, currency, totals, balance } = props;
  const words = SCOPE_WORDS[scope];
  return (
    <View>
      {totals.count > 0 && <Flows {...props} />}
      {totals.opening !== 0 && (
        <Figure
          label={t('history.carried')}
          value={totals.opening}
          signed
          currency={currency}
          variant="label"
        />
      )}
      {totals.moved !== 0 && (
        <Figure label={t('transfer.all')} value={totals.moved} signed currency={currency} variant="label" />
      )}
      {balance && (
        <Line wrap spread style={styles.tight}>
          {(['opening', 'closing'] as const).map((end) => (
            <Text key={end} variant="caption" tone="inkSoft" style={styles.balance}>
              {t(words[end], { amount: money(balance[end], currency) })}
            </Text>
          ))}
        </Line>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tight: { rowGap: 0 },
  columns: { justifyContent: 'space-between', columnGap: space.xs },
  column: { minWidth: '30%', maxWidth: '100%' },
  balance: { maxWidth: '100%' },
});

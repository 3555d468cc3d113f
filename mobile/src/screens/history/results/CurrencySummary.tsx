import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Summary } from '#/db/history/figures';
import { useLocale } from '#/i18n';
import { Line } from '#/kit/layout/Layout';
import { Amount, Figure } from '#/kit/text/Amount';
import { Text } from '#/kit/text/Text';
import type { Scope } from '#/lib/history/filter';
import { netOf } from '#/lib/history/totals';
import { SCOPE_WORDS } from '#/screens/history/words';

/** Roughly, in dp: an amount's character, and the margins and gaps of three columns. */
const CHARACTER_WIDTH = 8.5;
const MARGINS = 72;
const ALIGNED = ['flex-start', 'center', 'flex-end'] as const;
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Whether the figures of every currency fit in three columns, so that a card has one layout throughout. */
export function useFitsSideBySide(summaries: Summary[]): boolean {
  const { money } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  return summaries.every(({ currency, totals }) =>
    [totals.plus, totals.minus, netOf(totals)].every((value) => {
      const { length } = money(value, currency).replace(DIRECTION_MARKS, '');
      return length * ALIGNED.length * CHARACTER_WIDTH * fontScale <= width - MARGINS;
    }),
  );
}

interface Props extends Summary {
  scope: Scope;
  sideBySide: boolean;
}

/** In, out and net: side by side, or one beneath the other when the amounts are too long for that. */
export function CurrencySummary({ scope, currency, totals, balance, sideBySide }: Props) {
  const { t, money } = useLocale();
  const words = SCOPE_WORDS[scope];
  const personal = scope === 'personal';
  const figures = [
    { label: t(words.plus), value: totals.plus, tone: personal ? 'gainInk' : 'ink' },
    { label: t(words.minus), value: totals.minus, tone: personal ? 'ink' : 'gainInk' },
    { label: t('history.net'), value: netOf(totals), signed: true },
  ] as const;
  const small = { currency, variant: 'label' } as const;

  const flows = sideBySide ? (
    <Line wrap spread style={styles.tight}>
      {figures.map(({ label, ...amount }, index) => (
        <View key={index} accessible style={[styles.column, { alignItems: ALIGNED[index] }]}>
          <Text variant="caption" tone="inkSoft">
            {label}
          </Text>
          <Amount currency={currency} {...amount} />
        </View>
      ))}
    </Line>
  ) : (
    figures.map((figure, index) => <Figure key={index} {...figure} {...small} />)
  );

  return (
    <View>
      {totals.count > 0 && flows}
      {totals.reduced > 0 && <Figure label={t('ledger.reduced')} value={totals.reduced} {...small} />}
      {totals.opening !== 0 && (
        <Figure label={t('history.carried')} value={totals.opening} signed {...small} />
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
  column: { minWidth: '30%', maxWidth: '100%' },
  balance: { maxWidth: '100%' },
});

import { StyleSheet } from 'react-native';
import { useLocale } from '#/i18n';
import { Line } from '#/kit/layout/Layout';
import { plainNumberText } from '#/lib/money/numberText';
import type { ColorName, TextVariant } from '#/theme';
import { Match } from './Match';
import { Text } from './Text';

interface Props {
  /** Hundredths. */
  value: number;
  currency: string;
  /** Puts a plus before what is above zero. */
  signed?: boolean;
  variant?: TextVariant;
  tone?: ColorName;
  /** A search found this amount. */
  matched?: boolean;
}

/** The longest amount that fits a narrow phone in the large sizes. */
const LARGE_LENGTH = 13;

export function Amount({ value, currency, signed, variant = 'button', tone, matched }: Props) {
  const text = useLocale().money(value, currency, { signed });
  const tooLong =
    (variant === 'balance' || variant === 'amount') && plainNumberText(text).length > LARGE_LENGTH;
  return (
    <Text variant={tooLong ? 'heading' : variant} tone={tone}>
      {matched ? <Match text={text} /> : text}
    </Text>
  );
}

/** A labelled amount on one line, or on two where it does not fit. A screen reader hears them together. */
export function Figure({ label, ...amount }: Props & { label: string }) {
  return (
    <Line spread wrap accessible style={styles.figure}>
      <Text variant="label" tone="inkSoft">
        {label}
      </Text>
      <Amount {...amount} />
    </Line>
  );
}

const styles = StyleSheet.create({
  figure: { rowGap: 0, maxWidth: '100%' },
});

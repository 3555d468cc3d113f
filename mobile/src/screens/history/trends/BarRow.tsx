import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '#/i18n';
import { Touch } from '#/kit/controls/Touch';
import { Line, Stack } from '#/kit/layout/Layout';
import { ProgressBar } from '#/kit/layout/Status';
import { Amount } from '#/kit/text/Amount';
import { Text } from '#/kit/text/Text';
import { space, type ColorName } from '#/theme';

interface Props {
  name: string;
  /** Said first to a screen reader, which does not see the heading above. */
  under?: string;
  caption?: string;
  leading?: ReactNode;
  value: number;
  /** The value that fills the bar. */
  most: number;
  currency: string;
  signed?: boolean;
  tone: ColorName;
  onPress: () => void;
}

/** An amount as a bar along a row, which opens its records. */
export function BarRow({ name, under, caption, leading, most, tone, onPress, ...amount }: Props) {
  const text = useLocale().money(amount.value, amount.currency, amount);
  return (
    <Touch once label={[under, name, text, caption].filter(Boolean).join(', ')} onPress={onPress}>
      <Line gap="md" style={styles.row}>
        {leading}
        <Stack grow gap="xs">
          <Line spread wrap style={styles.words}>
            <Text>{name}</Text>
            <Amount {...amount} />
          </Line>
          <View aria-hidden>
            <ProgressBar label={name} share={most > 0 ? amount.value / most : 0} tone={tone} />
          </View>
          {caption && (
            <Text variant="caption" tone="inkSoft">
              {caption}
            </Text>
          )}
        </Stack>
      </Line>
    </Touch>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm }, words: { rowGap: 0 } });

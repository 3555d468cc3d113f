import { StyleSheet } from 'react-native';
import { useLocale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { IconButton } from '#/kit/controls/Button';
import { TextField } from '#/kit/forms/Field';
import { Line, Stack } from '#/kit/layout/Layout';
import { Text } from '#/kit/text/Text';
import { Refusal } from '#/lib/refusal';
import { lineTotal } from '#/lib/shop/lines';
import { textRoom } from '#/platform/host';
import { readLine, type TypedLine } from './typedItems';

interface Props {
  line: TypedLine;
  currency: string;
  /** It has just been picked, so the quantity is what she types next. */
  isNew: boolean;
  /** A save was refused, so each field says what is wrong with it. */
  refused: boolean;
  onChange: (line: TypedLine) => void;
  onRemove: () => void;
}

export function LineRow({ line, currency, isNew, refused, onChange, onRemove }: Props) {
  const locale = useLocale();
  const { t, money, numberStyle } = locale;
  const read = readLine(line, numberStyle, currency);
  const { quantity, price } = read;

  function field(name: 'quantity' | 'price', label: string) {
    const reading = read[name];
    return {
      label,
      'aria-label': `${line.name}, ${label}`,
      value: line[name],
      onChange: (text: string) => onChange({ ...line, [name]: text }),
      error: refused && reading instanceof Refusal ? t(reading.key, reading.values) : undefined,
      inputMode: 'decimal',
      selectTextOnFocus: true,
    } as const;
  }

  return (
    <Stack gap="none">
      <Line>
        <Line grow spread wrap style={styles.words}>
          <Text style={styles.narrowing}>{line.name}</Text>
          {typeof quantity === 'number' && typeof price === 'number' && (
            <Text variant="button" style={styles.narrowing}>
              {money(lineTotal({ quantity, price }), currency)}
            </Text>
          )}
        </Line>
        <IconButton
          once
          icon="close"
          tone="inkSoft"
          label={t('items.remove', { name: line.name })}
          onPress={onRemove}
        />
      </Line>
      <Line wrap style={styles.fields}>
        <Stack style={styles.field}>
          <TextField
            {...field('quantity', joinFacts(locale, [t('stock.quantity'), line.unit]))}
            autoFocus={isNew}
          />
        </Stack>
        <Stack style={styles.field}>
          <TextField {...field('price', t('stock.price'))} />
        </Stack>
      </Line>
    </Stack>
  );
}

const styles = StyleSheet.create({
  words: { rowGap: 0 },
  narrowing: { maxWidth: '100%' },
  fields: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(104), minWidth: 0 },
});

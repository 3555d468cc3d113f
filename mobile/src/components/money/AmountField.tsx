import { useRef, type RefObject } from 'react';
import { TextInput } from 'react-native';
import { steady } from '#/kit/steady';
import { useCurrencyOptions } from './CurrencyField';
import type { FieldProps } from '#/kit/forms/form';
import { useLocale } from '#/i18n';
import { Touch } from '#/kit/controls/Touch';
import { Card } from '#/kit/layout/Card';
import { Line, Stack } from '#/kit/layout/Layout';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { readAmount } from '#/lib/money/amount';
import { Refusal } from '#/lib/refusal';
import { radius, size, space, themedStyles, useColors } from '#/theme';
import { MOST_SCALE } from '#/theme/type';
import { FieldError, TextField, type TextFieldProps } from '#/kit/forms/Field';
import { Select } from '#/kit/forms/SelectField';
import { useInputStyle } from '#/kit/forms/useInputStyle';
import { useSumText } from '#/kit/forms/useSumText';

/** How the typed text reads, shown before it is saved. Nothing while it is refused. */
function useReading(text: string, currency: string): string | undefined {
  const { t, money, numberStyle } = useLocale();
  const amount = readAmount(text, numberStyle, currency);
  return amount instanceof Refusal ? undefined : t('common.readsAs', { amount: money(amount, currency) });
}

/** An amount among a form's other fields. */
export function AmountField({ currency, hint, ...field }: TextFieldProps & { currency: string }) {
  return <TextField {...field} inputMode="decimal" hint={useReading(field.value, currency) ?? hint} />;
}

// A number pad has no keys for sums.
const OPERATORS = [
  { sign: '+', icon: 'add', label: 'common.plus' },
  { sign: '-', icon: 'remove', label: 'common.minus' },
  { sign: '×', icon: 'multiply', label: 'common.times' },
  { sign: '÷', icon: 'divide', label: 'common.dividedBy' },
] as const;

/** Longer text is set smaller, so that all of a sum stays in sight. */
const variantFor = ({ length }: string) => (length <= 6 ? 'amount' : length <= 9 ? 'title' : 'heading');

interface Props extends FieldProps<string> {
  label?: string;
  currency: string;
  /** Given, the currency can be changed beside the amount. */
  onCurrencyChange?: (currency: string) => void;
  autoFocus?: boolean;
  /** The first key replaces a proposed amount. */
  selectOnFocus?: boolean;
  onSubmit?: () => void;
  inputRef?: RefObject<TextInput | null>;
}

/** A form's main amount: large, with keys for sums. */
export function AmountCard({ label, value, onChange, error, currency, onCurrencyChange, ...input }: Props) {
  const { t, digits } = useLocale();
  const styles = useStyles();
  const ownRef = useRef<TextInput>(null);
  const ref = input.inputRef ?? ownRef;
  const reading = useReading(value, currency);
  const name = label ?? t('common.amount');

  function addOperator(sign: string) {
    if (value.trim()) onChange(value.replace(/[\s+\-×÷]+$/, '') + sign);
    ref.current?.focus();
  }

  return (
    <Card>
      <Line>
        <Stack grow gap="none">
          <Text variant="label" tone="inkSoft">
            {name}
          </Text>
          <TextInput
            ref={ref}
            aria-label={name}
            {...useSumText(value, onChange)}
            inputMode="decimal"
            maxFontSizeMultiplier={MOST_SCALE.amount}
            autoFocus={input.autoFocus}
            selectTextOnFocus={input.selectOnFocus}
            onSubmitEditing={input.onSubmit}
            placeholder={digits(0)}
            placeholderTextColor={useColors().inkSoft}
            style={[useInputStyle(variantFor(value), value || digits(0)), styles.input]}
          />
        </Stack>
        {onCurrencyChange ? (
          <CurrencyButton value={currency} onChange={onCurrencyChange} />
        ) : (
          <CurrencySign currency={currency} />
        )}
      </Line>
      {error ? (
        <FieldError error={error} />
      ) : (
        <Text variant="label" tone="inkSoft" aria-live="polite">
          {reading ?? t('common.sumHint')}
        </Text>
      )}
      <Operators onPress={addOperator} />
    </Card>
  );
}

const Operators = steady(function Operators({ onPress }: { onPress: (sign: string) => void }) {
  const { t } = useLocale();
  const styles = useStyles();
  return (
    <Line>
      {OPERATORS.map(({ sign, icon, label: key }) => (
        <Touch key={sign} label={t(key)} onPress={() => onPress(sign)} style={styles.key}>
          <Icon name={icon} />
        </Touch>
      ))}
    </Line>
  );
});

function CurrencySign({ currency }: { currency: string }) {
  return <Text variant="heading">{useLocale().currencySign(currency)}</Text>;
}

const CurrencyButton = steady(function CurrencyButton(field: FieldProps<string>) {
  const { t } = useLocale();
  return (
    <Select
      label={t('common.currency')}
      options={useCurrencyOptions(field.value)}
      style={useStyles().currency}
      {...field}
    >
      <CurrencySign currency={field.value} />
      <Icon name="expand" tone="inkSoft" />
    </Select>
  );
});

const useStyles = themedStyles((colors) => {
  const key = { alignItems: 'center', borderRadius: radius.field, backgroundColor: colors.well } as const;
  return {
    input: {
      minHeight: size.row,
      padding: 0,
      writingDirection: 'ltr',
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    key: { ...key, flex: 1 },
    currency: {
      ...key,
      flexDirection: 'row',
      gap: space.xs,
      minHeight: size.target,
      paddingHorizontal: space.md,
    },
  };
});

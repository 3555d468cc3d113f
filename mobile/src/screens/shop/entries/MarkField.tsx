import { REDUCTION_MARKS, type LedgerEntry } from '@ledger/shared';
import type { FieldProps } from '#/kit/forms/form';
import { useLocale } from '#/i18n';
import { MARK_NAMES } from '#/i18n/names/shop';
import { Chip, Chips } from '#/kit/controls/Chip';
import { Field } from '#/kit/forms/Field';

/** Whether a payment is money, or lowers the due without any. */
export function MarkField({ value, onChange }: FieldProps<LedgerEntry['mark']>) {
  const { t } = useLocale();
  return (
    <Field label={t('ledger.markLabel')} hint={value ? t('ledger.markHint') : undefined}>
      <Chips>
        {[null, ...REDUCTION_MARKS].map((mark) => (
          <Chip
            key={mark ?? 'money'}
            text={t(mark ? MARK_NAMES[mark] : 'ledger.money')}
            selected={mark === value}
            onPress={() => onChange(mark)}
          />
        ))}
      </Chips>
    </Field>
  );
}

import { REDUCTION_MARKS, type LedgerEntry, type Party } from '@ledger/shared';
import { forParty } from '#/i18n/names/suppliers';
import type { FieldProps } from '#/kit/forms/form';
import { useLocale } from '#/i18n';
import { MARK_NAMES } from '#/i18n/names/shop';
import { Chip, Chips } from '#/kit/controls/Chip';
import { Field } from '#/kit/forms/Field';

/** Whether a payment is money, or lowers the due without any. */
export function MarkField({ party, value, onChange }: FieldProps<LedgerEntry['mark']> & { party: Party }) {
  const { t } = forParty(useLocale(), party);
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

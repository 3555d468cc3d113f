import { useLocale } from '#/i18n';
import { Segments } from '#/kit/controls/Segments';
import type { FieldProps } from '#/kit/forms/form';
import type { Standing } from '#/lib/money/balance';

/** The sign of a balance, in words. */
export function StandingSegments(field: FieldProps<Standing>) {
  const { t } = useLocale();
  return (
    <Segments
      label={t('common.balance')}
      options={[
        { value: 'have', label: t('wallet.have'), fill: 'gainInk' },
        { value: 'owe', label: t('wallet.owe'), fill: 'lossInk' },
      ]}
      {...field}
    />
  );
}

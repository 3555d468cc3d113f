import type { LedgerEntry } from '@ledger/shared';
import type { FieldProps } from '#/kit/forms/form';
import { useLocale } from '#/i18n';
import { entryName } from '#/i18n/names/shop';
import { Segments } from '#/kit/controls/Segments';

/** Credit sale or payment; for an `opening` entry, due or advance. */
export function KindSegments({ opening, ...field }: FieldProps<LedgerEntry['kind']> & { opening: boolean }) {
  const locale = useLocale();
  const mark = opening ? 'opening' : null;
  return (
    <Segments
      label={locale.t('common.type')}
      options={[
        { value: 'credit', label: entryName(locale, { kind: 'credit', mark }), fill: 'lossInk' },
        { value: 'payment', label: entryName(locale, { kind: 'payment', mark }), fill: 'gainInk' },
      ]}
      {...field}
    />
  );
}

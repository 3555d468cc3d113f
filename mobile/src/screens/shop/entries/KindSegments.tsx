import type { LedgerEntry, Party } from '@ledger/shared';
import { forParty } from '#/i18n/names/suppliers';
import type { FieldProps } from '#/kit/forms/form';
import { useLocale } from '#/i18n';
import { entryName } from '#/i18n/names/shop';
import { Segments } from '#/kit/controls/Segments';

type Props = FieldProps<LedgerEntry['kind']> & { opening: boolean; party: Party };

/** Credit sale or payment; for an `opening` entry, due or advance. */
export function KindSegments({ opening, party, ...field }: Props) {
  const locale = forParty(useLocale(), party);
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

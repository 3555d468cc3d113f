import type { Party } from '@ledger/shared';
import { useLocale } from '#/i18n';
import type { NamedFigure } from '#/i18n/names/shop';
import { forParty } from '#/i18n/names/suppliers';
import { Stack } from '#/kit/layout/Layout';
import { Figure } from '#/kit/text/Amount';

interface Props {
  figures: NamedFigure[];
  currency: string;
  party: Party;
}

export function FigureLines({ figures, currency, party }: Props) {
  const { t } = forParty(useLocale(), party);
  return (
    <Stack gap="sm">
      {figures.map(([label, value]) => (
        <Figure key={label} label={t(label)} value={value} currency={currency} />
      ))}
    </Stack>
  );
}

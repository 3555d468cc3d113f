import { useLocale } from '#/i18n';
import { Stack } from '#/kit/layout/Layout';
import { Figure } from '#/kit/text/Amount';
import type { NamedFigure } from './figures';

export function FigureLines({ figures, currency }: { figures: NamedFigure[]; currency: string }) {
  const { t } = useLocale();
  return (
    <Stack gap="sm">
      {figures.map(([label, value]) => (
        <Figure key={label} label={t(label)} value={value} currency={currency} />
      ))}
    </Stack>
  );
}

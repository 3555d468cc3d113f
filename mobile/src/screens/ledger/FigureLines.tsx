import { Figure } from '../../components/Amount';
import { Stack } from '../../components/Layout';
import { useLocale } from '../../i18n';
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

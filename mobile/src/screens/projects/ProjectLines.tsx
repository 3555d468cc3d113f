import { Fragment } from 'react';
import type { ProjectLine } from '#/db/projects/projects';
import { useLocale } from '#/i18n';
import { Divider, Stack } from '#/kit/layout/Layout';
import { Figure } from '#/kit/text/Amount';

/** Income, expense and profit in each of a project's currencies. */
export function ProjectLines({ lines }: { lines: ProjectLine[] }) {
  const { t } = useLocale();
  return lines.map(({ currency, income, expense, profit }, index) => (
    <Fragment key={currency}>
      {index > 0 && <Divider />}
      <Stack gap="xs" testID={`project-${currency}`}>
        <Figure label={t('common.income')} value={income} currency={currency} variant="body" />
        <Figure label={t('common.expense')} value={expense} currency={currency} variant="body" />
        <Figure
          label={t('project.profit')}
          value={profit}
          currency={currency}
          variant="heading"
          tone={profit < 0 ? 'lossInk' : 'gainInk'}
        />
      </Stack>
    </Fragment>
  ));
}

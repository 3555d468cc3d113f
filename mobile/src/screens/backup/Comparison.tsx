import { Fragment } from 'react';
import type { BookSummary } from '#/db/backup/snapshot/kinds';
import { useLocale, type MessageKey } from '#/i18n';
import { Card } from '#/kit/layout/Card';
import { Divider, Stack } from '#/kit/layout/Layout';
import { Text } from '#/kit/text/Text';

/** Whose book it is, and what it holds; null when there is none. */
export type Side = [name: MessageKey, summary: BookSummary | null];

/** The books that a question is about, each with its number of records and its date. */
export function Comparison({ sides }: { sides: Side[] }) {
  const { t, moment } = useLocale();
  return (
    <Card>
      {sides.map(([name, summary], index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <Stack gap="none" accessible>
            <Text variant="label" tone="inkSoft">
              {t(name)}
            </Text>
            <Text variant="heading">
              {summary ? t('backup.records', { count: summary.records }) : t('backup.noneYet')}
            </Text>
            {summary?.at ? <Text tone="inkSoft">{moment(summary.at)}</Text> : null}
          </Stack>
        </Fragment>
      ))}
    </Card>
  );
}

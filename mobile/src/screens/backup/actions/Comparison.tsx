import { Fragment } from 'react';
import type { BookSummary } from '#/db/backup/summary';
import { useLocale, type MessageKey } from '#/i18n';
import { Card } from '#/kit/layout/Card';
import { Divider, Stack } from '#/kit/layout/Layout';
import { Text } from '#/kit/text/Text';

/** Whose book it is, and what it holds; without a summary, it could not be read unless `otherwise` says. */
export type Side = [name: MessageKey, summary: BookSummary | null, otherwise?: MessageKey];

/** The books that a question is about, each with its number of records and its date. */
export function Comparison({ sides }: { sides: Side[] }) {
  const { t, moment } = useLocale();
  return (
    <Card>
      {sides.map(([name, summary, otherwise = 'restore.unreadable'], index) => (
        <Fragment key={name}>
          {index > 0 && <Divider />}
          <Stack gap="none" accessible>
            <Text variant="label" tone="inkSoft">
              {t(name)}
            </Text>
            <Text variant="heading">
              {summary ? t('backup.records', { count: summary.records }) : t(otherwise)}
            </Text>
            {summary?.at ? <Text tone="inkSoft">{moment(summary.at)}</Text> : null}
          </Stack>
        </Fragment>
      ))}
    </Card>
  );
}

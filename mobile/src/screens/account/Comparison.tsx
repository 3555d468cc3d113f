import { Fragment } from 'react';
import { Card } from '../../components/Card';
import { Divider, Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { BookSummary } from '../../db/snapshot/kinds';
import { useLocale, type MessageKey } from '../../i18n';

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

import type { LedgerEntry } from '@ledger/shared';
import { Figure } from '../../components/Amount';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Layout';
import { Text } from '../../components/Text';
import { listEarlierVersions } from '../../db/ledgerEntries';
import { useRead } from '../../hooks/useRead';
import { useLocale } from '../../i18n';
import { joinFacts } from '../../i18n/facts';
import { entryName } from '../../i18n/ledger';

/** What an edited entry said before, and when it was changed. */
export function EarlierVersions({ entry, currency }: { entry: LedgerEntry; currency: string }) {
  const locale = useLocale();
  const { t, day } = locale;
  const versions = useRead(listEarlierVersions, entry.id);
  if (!versions?.length) return null;
  return (
    <Card>
      <Text variant="heading" role="heading">
        {t('ledger.earlierVersions')}
      </Text>
      {versions.map((version) => {
        const details = [
          version.customerName,
          day(version.date),
          version.description,
          version.promisedDate && t('ledger.promisedFor', { day: day(version.promisedDate) }),
        ];
        return (
          <Stack key={version.id} gap="none" testID="earlier-version">
            <Figure label={entryName(locale, version)} value={version.amount} currency={currency} />
            <Text variant="caption">{joinFacts(locale, details)}</Text>
            <Text variant="caption" tone="inkSoft">
              {t('ledger.changedAt', { moment: locale.moment(version.createdAt) })}
            </Text>
          </Stack>
        );
      })}
    </Card>
  );
}

import type { LedgerEntry, Party } from '@ledger/shared';
import { listEarlierVersions } from '#/db/shop/edits';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { entryName } from '#/i18n/names/shop';
import { forParty } from '#/i18n/names/suppliers';
import { Card } from '#/kit/layout/Card';
import { Stack } from '#/kit/layout/Layout';
import { Figure } from '#/kit/text/Amount';
import { Text } from '#/kit/text/Text';

interface Props {
  entry: LedgerEntry;
  currency: string;
  party: Party;
}

/** What an edited entry said before, and when it was changed. */
export function EarlierVersions({ entry, currency, party }: Props) {
  const locale = forParty(useLocale(), party);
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

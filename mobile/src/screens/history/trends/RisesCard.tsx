import { View } from 'react-native';
import { CategoryDisc } from '#/components/money/CategoryDisc';
import type { Comparison } from '#/db/history/trends/pictures';
import { useCategories } from '#/hooks/money/useCategories';
import { useLocale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { Card, SectionTitle } from '#/kit/layout/Card';
import type { Option } from '#/kit/overlays/PickerSheet';
import { Text } from '#/kit/text/Text';
import { PARTY_OF } from '#/lib/history/filter';
import { watchedSide } from '#/lib/history/trends/figures';
import { SCOPE_WORDS, SIDE_FILLS } from '#/screens/history/words';
import { BarRow } from './BarRow';
import { useRecords } from './useRecords';

/** The categories or parties that rose most since last month. */
export function RisesCard({ found, groups }: { found: Comparison; groups: Option<string>[] }) {
  const locale = useLocale();
  const { t, money } = locale;
  const categories = useCategories();
  const open = useRecords(found);
  const { scope, currency, period, rises } = found;
  const side = watchedSide(scope);
  if (rises.length === 0) return null;
  return (
    <Card>
      <View>
        <SectionTitle title={t('trends.rose')} />
        <Text variant="caption" tone="inkSoft">
          {joinFacts(locale, [t(SCOPE_WORDS[scope][side]), t('trends.soFar')])}
        </Text>
        {rises.map(({ groupId, amount, before }) => {
          const look = PARTY_OF[scope] ? undefined : categories?.lookOf(groupId);
          return (
            <BarRow
              signed
              key={groupId}
              name={groups.find(({ value }) => value === groupId)?.label ?? ''}
              leading={look && <CategoryDisc {...look} />}
              caption={t('trends.nowAndBefore', {
                amount: money(amount, currency),
                before: money(before, currency),
              })}
              value={amount - before}
              most={rises[0]!.amount - rises[0]!.before}
              currency={currency}
              tone={look?.color ?? SIDE_FILLS[scope][side]}
              onPress={() => open({ period, side, groupId })}
            />
          );
        })}
      </View>
    </Card>
  );
}

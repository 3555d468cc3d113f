import { View } from 'react-native';
import type { Comparison } from '#/db/history/trends/pictures';
import { useLocale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { Card, SectionTitle } from '#/kit/layout/Card';
import { Text } from '#/kit/text/Text';
import { percentChange } from '#/lib/history/breakdown';
import type { Side } from '#/lib/history/filter';
import { SIDES } from '#/lib/history/trends/figures';
import { daysBetween } from '#/lib/time/days';
import { SCOPE_WORDS, SIDE_FILLS } from '#/screens/history/words';
import { BarRow } from './BarRow';
import { useRecords } from './useRecords';

const WORDS = {
  thisMonth: { name: 'common.thisMonth', change: null },
  lastMonth: { name: 'history.lastMonth', change: 'history.change' },
  yearAgo: { name: 'trends.yearAgo', change: 'trends.changeInYear' },
} as const;

/** This month against the last and against a year ago. */
export function ComparisonCard({ found }: { found: Comparison }) {
  const locale = useLocale();
  const { t, percent } = locale;
  const open = useRecords(found);
  const { scope, currency, period, compared } = found;
  const most = Math.max(...compared.flatMap(({ totals }) => [totals.plus, totals.minus]));

  function ofSide(side: Side) {
    const title = t(SCOPE_WORDS[scope][side]);
    const changes = compared.map(({ name, totals }) => {
      const change = percentChange(compared[0]!.totals[side], totals[side]);
      const key = WORDS[name].change;
      return key && change !== null && t(key, { percent: percent(change, { signed: true }) });
    });
    return (
      <View key={side}>
        <Text variant="button">{title}</Text>
        {changes.some(Boolean) && (
          <Text variant="caption" tone="inkSoft">
            {joinFacts(locale, changes)}
          </Text>
        )}
        {compared.map(({ name, period, totals }) => (
          <BarRow
            key={name}
            under={title}
            name={t(WORDS[name].name)}
            value={totals[side]}
            most={most}
            currency={currency}
            tone={name === 'thisMonth' ? SIDE_FILLS[scope][side] : 'inkSoft'}
            onPress={() => open({ period, side })}
          />
        ))}
      </View>
    );
  }

  return (
    <Card>
      <View>
        <SectionTitle title={t('trends.soFar')} />
        <Text variant="caption" tone="inkSoft">
          {t('trends.upToDay', { day: daysBetween(period.from, period.to) + 1 })}
        </Text>
      </View>
      {SIDES.map(ofSide)}
    </Card>
  );
}

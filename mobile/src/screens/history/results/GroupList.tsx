import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CategoryDisc } from '#/components/money/CategoryDisc';
import { breakDown } from '#/db/history/figures';
import { useLocale } from '#/i18n';
import { Touch } from '#/kit/controls/Touch';
import { SectionTitle } from '#/kit/layout/Card';
import { Line } from '#/kit/layout/Layout';
import { List } from '#/kit/layout/List';
import { ProgressBar } from '#/kit/layout/Status';
import { Amount } from '#/kit/text/Amount';
import { Text } from '#/kit/text/Text';
import type { Breakdown, Share } from '#/lib/history/breakdown';
import { kindsOf } from '#/lib/history/kinds';
import { opened } from '#/lib/history/view';
import { withFirst } from '#/lib/money/byCurrency';
import type { Fold } from '#/screens/history/controls/Folding';
import { useGroups } from '#/screens/history/useChoices';
import { useFigures } from '#/screens/history/useFigures';
import type { History, HistoryPages } from '#/screens/history/useHistory';
import { SCOPE_WORDS, SIDE_FILLS } from '#/screens/history/words';
import { useSettings } from '#/stores/settings';
import { space } from '#/theme';
import { NoRecords } from './NoRecords';

interface Props {
  history: History;
  pages: HistoryPages;
  header: ReactElement;
  onScroll: Fold['onScroll'];
}

interface Item {
  breakdown: Breakdown;
  /** Left out in a breakdown's title. */
  share?: Share;
}

/** The listing by category, or by customer. Each bar opens its rows. */
export function GroupList({ history, pages, header, onScroll }: Props) {
  const { t, money, percent } = useLocale();
  const { view, change, categories } = history;
  const { defaultCurrency } = useSettings();
  const { scope } = pages.filter;
  const found = useFigures(breakDown, pages.filter);
  const names = new Map(useGroups(scope, categories).map(({ value, label }) => [value, label]));
  const items =
    found &&
    withFirst(defaultCurrency, found).flatMap((breakdown): Item[] => [
      { breakdown },
      ...breakdown.shares.map((share) => ({ breakdown, share })),
    ]);

  function renderRow({ breakdown: { currency, side, total }, share }: Item) {
    if (!share) {
      return (
        <View style={styles.title}>
          <SectionTitle title={t(SCOPE_WORDS[scope][side])}>
            <Amount value={total} currency={currency} variant="heading" />
          </SectionTitle>
        </View>
      );
    }
    const name = names.get(share.groupId) ?? '';
    const look = scope === 'personal' ? categories?.lookOf(share.groupId) : undefined;
    const trend =
      share.change !== null && t('history.change', { percent: percent(share.change, { signed: true }) });
    const severalCurrencies = found?.some((other) => other.currency !== currency);
    const picks = {
      ...view.picks,
      kinds: kindsOf(scope, side),
      groupIds: [share.groupId],
      ...(severalCurrencies && { currency }),
    };
    return (
      <Touch
        label={[name, money(share.amount, currency), percent(share.percent), trend]
          .filter(Boolean)
          .join(', ')}
        onPress={() => change(opened(view, { picks, mode: 'month' }))}
        style={styles.share}
      >
        <Line spread wrap>
          <Line style={styles.name}>
            {look && <CategoryDisc {...look} />}
            <Text>{name}</Text>
          </Line>
          <Amount value={share.amount} currency={currency} />
        </Line>
        <View aria-hidden>
          <ProgressBar
            label={name}
            share={share.percent / 100}
            tone={look?.color ?? SIDE_FILLS[scope][side]}
          />
        </View>
        <Line spread wrap>
          <Text variant="label">{percent(share.percent)}</Text>
          <Text variant="caption" tone="inkSoft">
            {trend}
          </Text>
        </Line>
      </Touch>
    );
  }

  return (
    <List
      rows={items}
      keyOf={({ breakdown, share }) => `${breakdown.currency} ${breakdown.side} ${share?.groupId}`}
      getItemType={({ share }) => (share ? 'share' : 'title')}
      renderRow={renderRow}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
      onScroll={onScroll}
      empty={pages.rows?.length === 0 ? <NoRecords history={history} /> : undefined}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.lg },
  title: { paddingVertical: space.sm, paddingHorizontal: space.lg },
  name: { flexShrink: 1 },
  share: { gap: space.xs, paddingVertical: space.sm, paddingHorizontal: space.lg },
});

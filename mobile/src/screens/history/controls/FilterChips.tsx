import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { Chip, Chips } from '#/kit/controls/Chip';
import { PickerSheet } from '#/kit/overlays/PickerSheet';
import { activePicks, isBrowsing, periodOf, withoutFilters, type Picks } from '#/lib/history/view';
import { isWithin } from '#/lib/time/days';
import { toggled } from '#/lib/toggled';
import { useToday } from '#/platform/today';
import { useChoices } from '#/screens/history/useChoices';
import type { History } from '#/screens/history/useHistory';
import { periodText, readingText } from '#/screens/history/words';
import { space } from '#/theme';
import { AmountSheet } from './AmountSheet';
import { PeriodSheet } from './PeriodSheet';

const PICKS = ['side', 'groupIds', 'currency', 'amount', 'projectId'] as const;

/** What the search understood, then the filters. Those in use come first, so none is hidden off the edge. */
export const FilterChips = memo(function FilterChips({ history }: { history: History }) {
  const locale = useLocale();
  const { t } = locale;
  const { view, change, terms } = history;
  const { options, titles, chosenText } = useChoices(history);
  const [open, setOpen] = useState<keyof Picks | 'range' | null>(null);
  const close = () => setOpen(null);
  const pick = (picks: Picks) => change({ picks: { ...view.picks, ...picks } });

  const active = activePicks(view.picks);
  const offersProjects = view.scope === 'personal' && options.projectId.length > 0;
  const unused = PICKS.filter((name) => !active.includes(name) && (name !== 'projectId' || offersProjects));
  const browsing = isBrowsing(view);
  const today = useToday();
  const away = browsing && !isWithin(today, periodOf(view));
  const groupIds = view.picks.groupIds ?? [];

  // Only once the sheet is open: a phone takes a while to sort thousands of names.
  const groupsInOrder = () =>
    view.scope === 'business'
      ? [...options.groupIds].sort((a, b) => locale.compare(a.label, b.label))
      : options.groupIds;

  const chip = (name: keyof Picks | 'range', title: string, chosen?: string, selected = Boolean(chosen)) => (
    <Chip
      key={name}
      text={chosen ?? title}
      label={chosen ? `${title}, ${chosen}` : title}
      selected={selected}
      end="expand"
      onPress={() => setOpen(name)}
    />
  );
  const pickChip = (name: keyof Picks) => chip(name, titles[name], chosenText(name));

  return (
    <View style={styles.gutter}>
      <Chips scroll restartOn={`${active} ${Boolean(view.range)} ${browsing} ${away}`}>
        {away && <Chip icon="calendar" text={t('common.today')} onPress={() => change({ day: today })} />}
        {(active.length > 0 || view.range) && (
          <Chip icon="close" text={t('history.clear')} onPress={() => change(withoutFilters(view))} />
        )}
        {terms.map(({ readings: [reading], without }, index) => {
          const text = reading && readingText(locale, reading);
          return text ? (
            <Chip
              key={index}
              text={text}
              label={t('history.drop', { filter: text })}
              selected
              end="close"
              onPress={() => change({ search: without })}
            />
          ) : null;
        })}
        {active.map(pickChip)}
        {!browsing &&
          chip('range', t('history.dates'), periodText(locale, periodOf(view)), Boolean(view.range))}
        {unused.map(pickChip)}
        {browsing && chip('range', t('history.dates'))}
      </Chips>

      {open === 'range' && <PeriodSheet view={view} onPick={(range) => change({ range })} onClose={close} />}
      {open === 'amount' && (
        <AmountSheet picks={view.picks} onPick={(amount) => pick({ amount })} onClose={close} />
      )}
      {open === 'groupIds' && (
        <PickerSheet
          multiple
          title={titles.groupIds}
          options={[{ value: null, label: t('history.any') }, ...groupsInOrder()]}
          selected={groupIds.length > 0 ? groupIds : [null]}
          onPick={(id) => pick({ groupIds: id === null ? [] : toggled(groupIds, id) })}
          onClose={close}
          footer={<Button label={t('common.done')} onPress={close} />}
        />
      )}
      {(open === 'side' || open === 'currency' || open === 'projectId') && (
        <PickerSheet
          title={titles[open]}
          options={[{ value: undefined, label: t('history.any') }, ...options[open]]}
          selected={[view.picks[open]]}
          onPick={(value) => pick({ [open]: value })}
          onClose={close}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({ gutter: { paddingStart: space.lg } });

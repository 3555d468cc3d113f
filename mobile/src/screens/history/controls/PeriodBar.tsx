import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale } from '#/i18n';
import { IconButton } from '#/kit/controls/Button';
import { Touch } from '#/kit/controls/Touch';
import { DaySheet } from '#/kit/forms/DateField';
import { Line, Stack } from '#/kit/layout/Layout';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import { inMode, isBrowsing, stepped, type Mode } from '#/lib/history/view';
import { monthOf, numbersOf, yearOf } from '#/lib/time/days';
import { useToday } from '#/platform/today';
import type { History } from '#/screens/history/useHistory';
import { SCOPE_WORDS } from '#/screens/history/words';
import { size, space } from '#/theme';
import { Tabs, type Tab } from './Tabs';
import { YearSheet } from './YearSheet';

/** Chooses how the records are shown, and while browsing the day or month. */
export const PeriodBar = memo(function PeriodBar({ history }: { history: History }) {
  const { t } = useLocale();
  const today = useToday();
  const { view, change } = history;
  const browsing = isBrowsing(view);
  const groups = { value: 'groups', label: t(SCOPE_WORDS[view.scope].byGroup) } as const;
  const modes: Tab<Mode>[] = browsing
    ? [
        { value: 'day', label: t('history.day') },
        { value: 'month', label: t('history.month') },
        { value: 'calendar', label: t('history.calendar'), icon: 'calendar' },
        { ...groups, icon: 'budget' },
      ]
    : [{ value: view.mode === 'groups' ? 'month' : view.mode, label: t('history.list') }, groups];

  return (
    <Line gap="none" wrap style={styles.bar}>
      {browsing && <Navigator history={history} />}
      <Stack style={styles.modes}>
        <Tabs
          tight
          label={t('history.mode')}
          options={modes}
          value={view.mode}
          onChange={(mode) => change(inMode(view, mode, today))}
        />
      </Stack>
    </Line>
  );
});

function Navigator({ history }: { history: History }) {
  const locale = useLocale();
  const { t } = locale;
  const [jumping, setJumping] = useState(false);
  const { view, change } = history;
  const daily = view.mode === 'day';
  const title = daily ? locale.dayAndMonth(view.day) : locale.monthNames.short[numbersOf(view.day).month - 1];
  const year = locale.digits(yearOf(view.day));
  const close = () => setJumping(false);
  const arrow = (icon: 'previous' | 'next', step: number) => (
    <IconButton
      icon={icon}
      label={t(
        step < 0
          ? daily
            ? 'history.previousDay'
            : 'common.previousMonth'
          : daily
            ? 'history.nextDay'
            : 'common.nextMonth',
      )}
      onPress={() => change(stepped(view, step))}
    />
  );
  return (
    <Line gap="none" style={styles.navigator}>
      {arrow('previous', -1)}
      <Touch
        label={`${title} ${year}, ${daily ? locale.day(view.day) : locale.month(monthOf(view.day))}`}
        onPress={() => setJumping(true)}
        style={styles.title}
      >
        <Text variant="button" align="center" aria-live="polite">
          {title}
        </Text>
        <Line gap="none">
          <Text variant="caption" tone="inkSoft">
            {year}
          </Text>
          <Icon name="expand" tone="inkSoft" size={space.md} />
        </Line>
      </Touch>
      {arrow('next', 1)}
      {jumping && !daily && <YearSheet history={history} onClose={close} />}
      {jumping && daily && (
        <DaySheet
          title={t('common.date')}
          value={view.day}
          onPick={(day) => change({ day })}
          onClose={close}
        />
      )}
    </Line>
  );
}

const styles = StyleSheet.create({
  // Seven targets fit a line of 360 only without the gutters.
  bar: { paddingHorizontal: space.xs },
  navigator: { flexGrow: 2, minWidth: 3 * size.target, maxWidth: '100%' },
  title: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  modes: { flexGrow: 1, maxWidth: '100%' },
});

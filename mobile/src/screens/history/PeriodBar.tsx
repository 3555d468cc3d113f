import { useState } from 'react';
import { Button } from '../../components/Button';
import { DaySheet } from '../../components/DateField';
import { Icon, type IconName } from '../../components/Icon';
import { Line, Stack } from '../../components/Layout';
import { Segments } from '../../components/Segments';
import { Stepper } from '../../components/Stepper';
import { Touch } from '../../components/Touch';
import { useLocale } from '../../i18n';
import { monthOf } from '../../lib/days';
import { stepFrom, type Unit } from '../../lib/history/periods';
import { inBook, inUnit, isBrowsing } from '../../lib/history/view';
import { useToday } from '../../stores/today';
import { radius, size, themedStyles } from '../../theme';
import type { History } from './useHistory';
import { BOOK_WORDS } from './words';
import { YearSheet } from './YearSheet';

const BOOKS = ['personal', 'business'] as const;

/** Chooses the book, and while browsing the day or month. */
export function PeriodBar({ history }: { history: History }) {
  const { t } = useLocale();
  const today = useToday();
  const styles = useStyles();
  const { view, change } = history;
  const byGroup = view.layout === 'groups';
  const onCalendar = view.layout === 'calendar' && view.unit === 'month';

  const books = (
    <Line gap="xs">
      <Stack grow>
        <Segments
          label={t('history.book')}
          options={BOOKS.map((book) => ({ value: book, label: t(BOOK_WORDS[book].name) }))}
          value={view.book}
          onChange={(book) => change(inBook(view, book))}
        />
      </Stack>
      <Toggle
        icon="budget"
        label={t(BOOK_WORDS[view.book].byGroup)}
        on={byGroup}
        onPress={() => change({ layout: byGroup ? 'rows' : 'groups' })}
      />
    </Line>
  );
  if (!isBrowsing(view)) return <Stack gap="xs">{books}</Stack>;

  return (
    <Stack gap="xs">
      {books}
      <Line wrap>
        <Stack style={styles.units}>
          <Segments<Unit>
            label={t('history.unit')}
            options={[
              { value: 'day', label: t('history.day') },
              { value: 'month', label: t('history.month') },
            ]}
            value={view.unit}
            onChange={(unit) => change(inUnit(view, unit, today))}
          />
        </Stack>
        <Button look="link" label={t('common.today')} onPress={() => change({ day: today })} />
        <Toggle
          icon="calendar"
          label={t('history.calendar')}
          on={onCalendar}
          onPress={() => change({ unit: 'month', layout: onCalendar ? 'rows' : 'calendar' })}
        />
      </Line>
      <Navigator history={history} />
    </Stack>
  );
}

function Navigator({ history }: { history: History }) {
  const { t, month, day: dayText } = useLocale();
  const [jumping, setJumping] = useState(false);
  const { view, change } = history;
  const daily = view.unit === 'day';
  const close = () => setJumping(false);
  return (
    <>
      <Stepper
        title={daily ? dayText(view.day) : month(monthOf(view.day))}
        previousLabel={t(daily ? 'history.previousDay' : 'common.previousMonth')}
        nextLabel={t(daily ? 'history.nextDay' : 'common.nextMonth')}
        onStep={(step) => change({ day: stepFrom(view.day, view.unit, step) })}
        onOpen={() => setJumping(true)}
      />
      {jumping && !daily && <YearSheet history={history} onClose={close} />}
      {jumping && daily && (
        <DaySheet
          title={t('common.date')}
          value={view.day}
          onPick={(day) => change({ day })}
          onClose={close}
        />
      )}
    </>
  );
}

function Toggle({ icon, on, ...touch }: { icon: IconName; label: string; on: boolean; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touch {...touch} role="checkbox" aria-checked={on} style={[styles.toggle, on && styles.on]}>
      <Icon name={icon} tone={on ? 'onAction' : 'ink'} size={size.tabIcon} />
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  units: { flexGrow: 1, maxWidth: '100%' },
  toggle: { alignItems: 'center', borderRadius: radius.button, backgroundColor: colors.well },
  on: { backgroundColor: colors.actionFill, borderRadius: radius.round },
}));

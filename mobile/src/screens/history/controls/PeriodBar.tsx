import { memo, useState } from 'react';
import { useLocale } from '#/i18n';
import { Stepper } from '#/kit/controls/Stepper';
import { DaySheet } from '#/kit/forms/DateField';
import { Stack } from '#/kit/layout/Layout';
import { inMode, isBrowsing, stepped, type Mode } from '#/lib/history/view';
import { monthOf } from '#/lib/time/days';
import { useToday } from '#/platform/today';
import type { History } from '#/screens/history/useHistory';
import { SCOPE_WORDS } from '#/screens/history/words';
import { Tabs } from './Tabs';
import { YearSheet } from './YearSheet';

/** Chooses how the records are shown, and while browsing the day or month. */
export const PeriodBar = memo(function PeriodBar({ history }: { history: History }) {
  const { t } = useLocale();
  const today = useToday();
  const { view, change } = history;
  const browsing = isBrowsing(view);
  const lists: { value: Mode; label: string }[] = browsing
    ? [
        { value: 'day', label: t('history.day') },
        { value: 'month', label: t('history.month') },
        { value: 'calendar', label: t('history.calendar') },
      ]
    : [{ value: view.mode === 'groups' ? 'month' : view.mode, label: t('history.list') }];

  return (
    <Stack gap="none">
      <Tabs<Mode>
        label={t('history.mode')}
        options={[...lists, { value: 'groups', label: t(SCOPE_WORDS[view.scope].byGroup) }]}
        value={view.mode}
        onChange={(mode) => change(inMode(view, mode, today))}
      />
      {browsing && <Navigator history={history} />}
    </Stack>
  );
});

function Navigator({ history }: { history: History }) {
  const { t, month, day: dayText } = useLocale();
  const [jumping, setJumping] = useState(false);
  const { view, change } = history;
  const daily = view.mode === 'day';
  const close = () => setJumping(false);
  return (
    <>
      <Stepper
        title={daily ? dayText(view.day) : month(monthOf(view.day))}
        previousLabel={t(daily ? 'history.previousDay' : 'common.previousMonth')}
        nextLabel={t(daily ? 'history.nextDay' : 'common.nextMonth')}
        onStep={(step) => change(stepped(view, step))}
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

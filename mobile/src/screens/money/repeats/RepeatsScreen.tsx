import { useNavigation } from '@react-navigation/native';
import { listRepeats, type ListedRepeat } from '#/db/money/repeats/list';
import { useRead } from '#/hooks/useRead';
import { useLocale, type Locale } from '#/i18n';
import { rhythmName } from '#/i18n/names/repeats';
import { List } from '#/kit/layout/List';
import { Screen } from '#/kit/layout/Screen';
import { EmptyState } from '#/kit/layout/Status';
import { monthsOf } from '#/lib/time/calendars';
import { useToday } from '#/platform/today';
import { RepeatRow } from './RepeatRow';

function standing({ t, day }: Locale, { next, pausedOn, savesItself, held }: ListedRepeat) {
  if (!next) return [t('repeat.ended')];
  if (pausedOn) return [t('repeat.paused')];
  return [t('repeat.nextOn', { day: day(next) }), savesItself && !held && t('repeat.savesItself')];
}

/** Named only where its months are not the book's, since its days would otherwise seem to wander. */
const otherCalendar = ({ calendar, calendarNames }: Locale, repeat: ListedRepeat) =>
  repeat.unit !== 'week' &&
  monthsOf(repeat.calendar) !== monthsOf(calendar) &&
  calendarNames[repeat.calendar];

export function RepeatsScreen() {
  const locale = useLocale();
  const { t } = locale;
  const navigation = useNavigation();
  const repeats = useRead(listRepeats, useToday());
  return (
    <Screen
      list
      title={t('repeat.title')}
      add={{ label: t('repeat.add'), onPress: () => navigation.navigate('RepeatForm') }}
    >
      <List
        rows={repeats}
        keyOf={({ id }) => id}
        renderRow={(repeat) => (
          <RepeatRow
            repeat={repeat}
            facts={[rhythmName(locale, repeat), otherCalendar(locale, repeat), ...standing(locale, repeat)]}
          />
        )}
        empty={<EmptyState text={t('repeat.empty')} />}
      />
    </Screen>
  );
}

import { useState } from 'react';
import { steady } from '#/kit/steady';
import type { FieldProps } from './form';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { Calendar } from '#/kit/controls/Calendar';
import { Chip, Chips } from '#/kit/controls/Chip';
import { Stepper } from '#/kit/controls/Stepper';
import { Touch } from '#/kit/controls/Touch';
import { Line, Stack } from '#/kit/layout/Layout';
import { Notice } from '#/kit/layout/Status';
import { Sheet } from '#/kit/overlays/Sheet';
import { Icon } from '#/kit/text/Icon';
import { Text } from '#/kit/text/Text';
import {
  ALL_TIME,
  firstDayOf,
  isWithin,
  monthNumberOf,
  monthOf,
  shiftDay,
  shiftMonth,
  shiftMonthByYears,
  yearOfMonth,
  type Day,
  type Month,
} from '#/lib/time/days';
import { textRoom } from '#/platform/host';
import { useToday } from '#/platform/today';
import { Field, useFieldStyles } from './Field';

interface SheetProps {
  title: string;
  value: Day | null;
  onPick: (day: Day) => void;
  onClose: () => void;
  onClear?: () => void;
}

export function DaySheet({ title, value, onPick, onClose, onClear }: SheetProps) {
  const { t, digits, monthNames } = useLocale();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(value ?? today));
  function open(next: Month) {
    if (isWithin(firstDayOf(next), ALL_TIME)) setMonth(next);
  }
  const closeAnd = (action: () => void) => {
    onClose();
    action();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <Line wrap gap="none">
        <Stack style={room.month}>
          <Stepper
            title={monthNames.long[monthNumberOf(month) - 1] ?? ''}
            previousLabel={t('common.previousMonth')}
            nextLabel={t('common.nextMonth')}
            onStep={(step) => open(shiftMonth(month, step))}
          />
        </Stack>
        <Stack style={room.year}>
          <Stepper
            title={digits(yearOfMonth(month))}
            previousLabel={t('common.previousYear')}
            nextLabel={t('common.nextYear')}
            onStep={(step) => open(shiftMonthByYears(month, step))}
          />
        </Stack>
      </Line>
      <Calendar month={month} selected={value} onPick={(day) => closeAnd(() => onPick(day))} />
      {onClear && value && (
        <Button look="secondary" label={t('common.noDate')} onPress={() => closeAnd(onClear)} />
      )}
    </Sheet>
  );
}

// Between its arrows each has room for its longest word, or else the year takes a line of its own.
const room = {
  month: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(208) },
  year: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(144) },
};

/** The day of an entry: today and yesterday are one tap, any other day is on a calendar. */
export const DateField = steady(function DateField({
  label,
  value,
  onChange,
  error,
}: FieldProps<Day> & { label?: string }) {
  const { t, day } = useLocale();
  const today = useToday();
  const yesterday = shiftDay(today, -1);
  const [open, setOpen] = useState(false);
  const other = value !== today && value !== yesterday;
  const name = label ?? t('common.date');
  return (
    <Field label={name} error={error}>
      <Chips>
        <Chip text={t('common.today')} selected={value === today} onPress={() => onChange(today)} />
        <Chip
          text={t('common.yesterday')}
          selected={value === yesterday}
          onPress={() => onChange(yesterday)}
        />
        <Chip
          text={other ? day(value) : t('common.otherDay')}
          label={other ? `${t('common.otherDay')}, ${day(value)}` : undefined}
          selected={other}
          end="calendar"
          onPress={() => setOpen(true)}
        />
      </Chips>
      {/* Allowed, as for a post-dated cheque, but more often a slip of the thumb. */}
      {value > today && <Notice kind="warning" text={t('ledger.futureDate')} />}
      {open && <DaySheet title={name} value={value} onPick={onChange} onClose={() => setOpen(false)} />}
    </Field>
  );
});

interface CalendarFieldProps extends Omit<FieldProps<Day>, 'value'> {
  label: string;
  value: Day | null;
  hint?: string;
  /** Given, the day is optional. */
  onClear?: () => void;
}

/** A day that is seldom today: the end of a range, a promised date. */
export const CalendarField = steady(function CalendarField({
  label,
  value,
  onChange,
  onClear,
  hint,
  error,
}: CalendarFieldProps) {
  const { t, day } = useLocale();
  const styles = useFieldStyles();
  const [open, setOpen] = useState(false);
  const text = value ? day(value) : t('common.noDate');
  return (
    <Field label={label} hint={hint} error={error}>
      <Touch label={`${label}, ${text}`} onPress={() => setOpen(true)} style={[styles.well, styles.face]}>
        <Text tone={value ? 'ink' : 'inkSoft'} style={styles.faceText}>
          {text}
        </Text>
        <Icon name="calendar" tone="inkSoft" />
      </Touch>
      {open && (
        <DaySheet
          title={label}
          value={value}
          onPick={onChange}
          onClear={onClear}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
});

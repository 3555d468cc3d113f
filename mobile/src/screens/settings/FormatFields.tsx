import { CALENDARS, DATE_FORMATS, type Calendar } from '@ledger/shared';
import { attempt } from '#/hooks/actions';
import { useSetting } from '#/hooks/useSetting';
import { useLocale } from '#/i18n';
import { Segments } from '#/kit/controls/Segments';
import { Field } from '#/kit/forms/Field';
import { SelectField } from '#/kit/forms/SelectField';
import { monthsOf } from '#/lib/time/calendars';
import { dayOfMonth, makeMonth, yearOf } from '#/lib/time/days';
import { useToday } from '#/platform/today';
import { changeSettings } from '#/stores/settings';

export function DigitsField() {
  const { t, localDigits, digits } = useLocale();
  const { onChange } = useSetting('digits');
  if (!localDigits) return null;
  return (
    <Field label={t('settings.digits')}>
      <Segments
        label={t('settings.digits')}
        options={[
          { value: 'local', label: localDigits.slice(1, 4) },
          { value: 'latin', label: '123' },
        ]}
        value={digits(1) === '1' ? 'latin' : 'local'}
        onChange={onChange}
      />
    </Field>
  );
}

export function CalendarSetting() {
  const { t, calendar, calendarNames } = useLocale();
  const options = CALENDARS.map((value) => ({ value, label: calendarNames[value] }));
  function choose(chosen: Calendar) {
    // The number of the month that began her year would now name another month.
    const yearStart = monthsOf(chosen) !== monthsOf(calendar) && { yearStart: 1 };
    void attempt(() => changeSettings({ calendar: chosen, ...yearStart }));
  }
  return <SelectField label={t('history.calendar')} options={options} value={calendar} onChange={choose} />;
}

export function DateFormatField() {
  const { t, dayAs } = useLocale();
  const field = useSetting('dateFormat');
  // A day that cannot be taken for a month, so that each example shows its order.
  const example = dayOfMonth(makeMonth(yearOf(useToday()), 12), 31);
  const options = DATE_FORMATS.map((format) => ({ value: format, label: dayAs(example, format) }));
  return <SelectField label={t('settings.dateFormat')} options={options} {...field} />;
}

export function WeekStartField() {
  const { t, weekdayNames, weekStart } = useLocale();
  const { onChange } = useSetting('weekStart');
  const options = weekdayNames.long.map((label, value) => ({ value, label }));
  return (
    <SelectField label={t('settings.weekStart')} options={options} value={weekStart} onChange={onChange} />
  );
}

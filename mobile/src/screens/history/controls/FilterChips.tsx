import { useLocale } from '#/i18n';
import { Chip, Chips } from '#/kit/controls/Chip';
import { activePicks, type Picks } from '#/lib/history/filter';
import { isBrowsing, periodOf, withoutFilters } from '#/lib/history/view';
import { isWithin } from '#/lib/time/days';
import { useToday } from '#/platform/today';
import type { Choices } from '#/screens/history/useChoices';
import type { History } from '#/screens/history/useHistory';
import { chosenText, periodText } from '#/screens/history/words';
import { SearchChips } from './SearchChips';

export type ChipName = keyof Picks | 'range';

interface Props {
  history: History;
  choices: Choices;
  onOpen: (name: ChipName) => void;
}

/** What the search understood, then the filters. Those in use come first, so none is hidden off the edge. */
export function FilterChips({ history, choices, onOpen }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const { view, change, choice } = history;
  const today = useToday();
  const browsing = isBrowsing(view);
  const away = browsing && !isWithin(today, periodOf(view));
  const active = activePicks(view.picks);
  const unused = (Object.keys(choices) as (keyof Picks)[]).filter(
    (name) => !active.includes(name) && choices[name].options?.length !== 0,
  );

  const chip = (name: ChipName, title: string, chosen?: string) => (
    <Chip
      key={name}
      text={chosen ?? title}
      label={chosen ? `${title}, ${chosen}` : title}
      selected={Boolean(chosen)}
      end="expand"
      onPress={() => onOpen(name)}
    />
  );
  const pickChip = (name: keyof Picks) =>
    chip(name, choices[name].title, chosenText(locale, choices[name].chosen));

  return (
    <Chips scroll restartOn={`${active} ${choice} ${Boolean(view.range)} ${away}`}>
      {away && <Chip icon="calendar" text={t('common.today')} onPress={() => change({ day: today })} />}
      <SearchChips history={history} />
      {active.map(pickChip)}
      {view.range && chip('range', t('history.dates'), periodText(locale, view.range))}
      {(active.length > 0 || view.range) && (
        <Chip icon="close" text={t('history.clear')} onPress={() => change(withoutFilters(view))} />
      )}
      {unused.map(pickChip)}
      {!view.range && chip('range', t('history.dates'))}
    </Chips>
  );
}

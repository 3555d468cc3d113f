import { Fragment } from 'react';
import { countEach } from '#/db/history/readings';
import { useLocale } from '#/i18n';
import { Chip } from '#/kit/controls/Chip';
import { choicesBeside, readingsIn, type Choice } from '#/lib/history/search/choices';
import { useFigures } from '#/screens/history/useFigures';
import type { History } from '#/screens/history/useHistory';
import { readingText } from '#/screens/history/words';

/** Counting each costs a pass over the book. */
const MOST_OFFERED = 6;

/** For each word that has several readings: the one that applies, and any other that would find something. */
export function SearchChips({ history: { terms, choice, asked, change } }: { history: History }) {
  const locale = useLocale();
  const { t } = locale;
  const others = choicesBeside(terms, choice).slice(-MOST_OFFERED);
  const counts = useFigures(countEach, {
    ...asked,
    others: others.map((other) => readingsIn(terms, other.choice)),
  });

  // The other terms keep their readings too, so that the list is the one that was counted.
  const choose = (places: Choice) =>
    change({ readings: Object.fromEntries(terms.map(({ typed }, index) => [typed, places[index] ?? 0])) });

  return terms.map(({ readings, typed, without }, index) => {
    const textIn = (places: Choice) => readingText(locale, readings[places[index] ?? 0] ?? {}, typed);
    return (
      readings.length > 1 && (
        <Fragment key={index}>
          <Chip
            text={textIn(choice)}
            label={t('history.drop', { filter: textIn(choice) })}
            selected
            end="close"
            onPress={() => change({ search: without })}
          />
          {others.map((other, place) =>
            other.term === index && counts?.[place] ? (
              <Chip
                key={place}
                icon="search"
                text={t('history.instead', { reading: textIn(other.choice), number: counts[place] })}
                onPress={() => choose(other.choice)}
              />
            ) : null,
          )}
        </Fragment>
      )
    );
  });
}

import type { Reading } from '#/lib/history/filter';
import type { Term } from './terms';

/** For each term, the place of one of its readings. */
export type Choice = number[];

/** Each one that finds nothing costs a pass over the book. */
const MOST_TRIED = 12;

const doubtOf = (choice: Choice) => choice.reduce((sum, place) => sum + place, 0);

/** The ways to read a search, the likeliest first. A reading that the user chose is the only one of its term. */
export function choicesOf(terms: Term[], chosen: Record<string, number>): Choice[] {
  return terms.reduce<Choice[]>(
    (choices, { readings, typed }) => {
      const all = readings.map((_reading, place) => place);
      const pinned = all.filter((place) => place === chosen[typed]);
      return choices
        .flatMap((choice) => (pinned.length > 0 ? pinned : all).map((place) => [...choice, place]))
        .sort((a, b) => doubtOf(a) - doubtOf(b))
        .slice(0, MOST_TRIED);
    },
    [[]],
  );
}

export const readingsIn = (terms: Term[], choice: Choice): Reading[] =>
  terms.flatMap(({ readings }, index) => readings[choice[index] ?? 0] ?? []);

/** Every choice that differs from this one in a single term. */
export const choicesBeside = (terms: Term[], choice: Choice): { term: number; choice: Choice }[] =>
  terms.flatMap(({ readings }, term) =>
    readings.flatMap((_reading, place) =>
      place === choice[term]
        ? []
        : { term, choice: choice.map((own, index) => (index === term ? place : own)) },
    ),
  );

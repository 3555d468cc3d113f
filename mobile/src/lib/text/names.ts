type Compare = (a: string, b: string) => number;

const collators = new Map<string, Intl.Collator>();

/** A language's own order of names. Its collator is slow to make, so that waits for the first comparison. */
export const nameOrder =
  (language: string): Compare =>
  (a, b) => {
    if (!collators.has(language)) collators.set(language, new Intl.Collator(language));
    return collators.get(language)!.compare(a, b);
  };

/** More than a fifth of the records, and at least ten: more likely a mishap than tidying up. */
export const lostMany = (before: number, after: number): boolean =>
  before - after >= 10 && before - after > before / 5;

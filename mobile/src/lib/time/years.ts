// Outside these years a lone number, such as 2000, is far more likely an amount or the year of another calendar.
const YEARS_BACK = 20;
const YEARS_AHEAD = 1;

export const isYearNear = (year: number, thisYear: number): boolean =>
  year >= thisYear - YEARS_BACK && year <= thisYear + YEARS_AHEAD;

/** Two digits name the nearest year that ends in them. */
export const completedYear = (year: number, thisYear: number): number =>
  year < 100 ? year + 100 * Math.round((thisYear - year) / 100) : year;

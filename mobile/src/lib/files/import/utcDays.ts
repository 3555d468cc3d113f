import { dayOf, type Day } from '#/lib/time/days';

const UTC_TIME =
  /(\d\d?):(\d\d)(?::\d\d(?:[.,]\d+)?)?(?: ?([ap])m)? ?(z|utc|gmt|(?:utc|gmt)?\+00(?::?00)?)?(?: \d{4})?$/i;

/**
 * Apps store moments in UTC, where the day is not the user's. A time in any other zone is where it happened, and
 * midnight in UTC is how a day with no time is written.
 */
export function localDay(day: Day, cell: string, columnIsUtc: boolean): Day {
  const [, hours, minutes, half, zone] = (cell.includes(':') && UTC_TIME.exec(cell.slice(-60))) || [];
  if (!hours || !(zone || columnIsUtc) || /[+-]\d\d:\d\d$/.test(cell.replace(/\+00:00$/, ''))) return day;
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  const sinceMidnight = (hour * 60 + Number(minutes)) * 60_000;
  return sinceMidnight === 0 ? day : dayOf(Date.parse(`${day}T00:00:00Z`) + sinceMidnight);
}

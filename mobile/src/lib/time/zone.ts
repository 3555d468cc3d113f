// Hermes keeps the time zone that it started in, so after a change its `Date` shows the former zone's clock.

let firstZone: string | null | undefined;
let correctionMs = 0;

/** A `Date` whose day and hour are those on the device's wall clock at that moment. */
export const wallClockAt = (timestamp: number): Date => new Date(timestamp + correctionMs);

const NUMBER = 'numeric';
const FIELDS = { year: NUMBER, month: NUMBER, day: NUMBER, hour: NUMBER, minute: NUMBER } as const;

/** Null for a zone that `Intl` does not know. */
function correctionFor(timeZone: string, at: Date): number | null {
  try {
    const text = new Intl.DateTimeFormat('en-US', { ...FIELDS, hour12: false, timeZone }).format(at);
    const [month = 0, day, year = 0, hour = 0, minute] = text.match(/\d+/g)!.map(Number);
    const inZone = Date.UTC(year, month - 1, day, hour % 24, minute);
    return inZone - Date.UTC(at.getFullYear(), at.getMonth(), at.getDate(), at.getHours(), at.getMinutes());
  } catch {
    return null;
  }
}

/** Call with the system's zone at start, and often afterwards, since either zone may change its clocks. */
export function followZone(zone: string | null): void {
  firstZone ??= zone;
  correctionMs = (zone && zone !== firstZone && correctionFor(zone, new Date())) || 0;
}

import { act, renderHook } from '@testing-library/react-native';
import { msUntilTomorrow, today } from '#/lib/time/clock';
import { followClock, useToday } from './today';

// As on Hermes, `Date` stays in one zone here, and only expo-localization knows of the change.
let mockZone = 'Pacific/Chatham';
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: mockZone }] }));

afterEach(() => jest.useRealTimers());

test('after a change of time zone, today is the new zone’s day and ends at its midnight', () => {
  jest.useFakeTimers({ now: new Date('2026-01-31T18:29Z') });
  const stop = followClock();
  const shown = renderHook(useToday).result;
  const travelTo = (zone) => {
    mockZone = zone;
    act(() => jest.advanceTimersByTime(60_000));
    return [shown.current, today(), msUntilTomorrow() / 60_000];
  };
  expect(travelTo('Asia/Dhaka')).toEqual(['2026-02-01', '2026-02-01', 23 * 60 + 30]);
  expect(travelTo('America/Los_Angeles')).toEqual(['2026-01-31', '2026-01-31', 13 * 60 + 29]);
  expect(() => travelTo('Nowhere/Known')).not.toThrow();
  stop();
});

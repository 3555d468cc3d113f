import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listDeletions, purgeDeletions } from '#/db/backup/snapshot/purge';
import { deleteRecords } from '#/db/deletions/delete';
import { latestTransactions } from '#/db/money/transactions';
import { openDays } from '#/lib/money/repeats';
import { unwatched } from '#/lib/progress';
import { shiftDay } from '#/lib/time/days';
import { packBook } from '#/services/backup/backup';
import { restore } from '#testing/deletions';
import { transactionDraft } from '#testing/drafts';
import { fuzzRuns } from '#testing/fuzz';
import { newPhone, restoreBytes, startedPhone } from '#testing/shelves';
import { addRepeat } from './save';
import { saveItself, saveWaiting, selfSaving, settleDay } from './settle';

const DAY_MS = 86_400_000;

/** Looks at every day of the calendar, and asks whether the repeat falls on it. */
function naiveDays({ unit, every, start, until }, last) {
  const first = new Date(start);
  const days = [];
  for (let time = +first; time <= +new Date(until && until < last ? until : last); time += DAY_MS) {
    const day = new Date(time);
    const months =
      (day.getUTCFullYear() - first.getUTCFullYear()) * 12 + day.getUTCMonth() - first.getUTCMonth();
    const endsShortMonth =
      new Date(time + DAY_MS).getUTCDate() === 1 && day.getUTCDate() < first.getUTCDate();
    const falls =
      unit === 'week'
        ? (time - first) % (every * 7 * DAY_MS) === 0
        : months % (unit === 'year' ? every * 12 : every) === 0 &&
          (day.getUTCDate() === first.getUTCDate() || endsShortMonth);
    if (falls) days.push(day.toISOString().slice(0, 10));
  }
  return days;
}

const after = (day, most) => fc.integer({ min: 0, max: most }).map((days) => shiftDay(day, days));
const schedules = fc.record({
  unit: fc.constantFrom('week', 'month', 'month', 'year'),
  every: fc.constantFrom(1, 1, 2, 3),
  start: fc.oneof(
    fc.constantFrom('2024-01-29', '2024-01-30', '2024-01-31', '2024-02-29'),
    after('2024-01-01', 90),
  ),
  until: fc.option(after('2024-04-01', 3000), { freq: 2 }),
});

test('a repeat falls on the days that a walk through the calendar finds', () => {
  fc.assert(
    fc.property(schedules, after('2024-01-01', 5000), (schedule, last) => {
      expect(openDays({ ...schedule, calendar: 'gregorian', settled: 0 }, last)).toEqual(
        naiveDays(schedule, last),
      );
    }),
    fuzzRuns({ seed: 31, numRuns: 200 }),
  );
});

const steps = fc.array(
  fc.record({
    event: fc.constantFrom(
      'restart',
      'backup',
      'restore',
      'newPhone',
      'delete',
      'purge',
      'skip',
      'bin',
      'clock',
    ),
    wait: fc.constantFrom(0, 1, 9, 31, 200),
    wrongBy: fc.constantFrom(-9000, -40, 40, 365, 3650),
  }),
  { minLength: 6, maxLength: 12 },
);

test('each day is saved exactly once, whatever comes between', async () => {
  await fc.assert(
    fc.asyncProperty(schedules, steps, async ({ start, ...rest }, events) => {
      const all = naiveDays({ start, ...rest }, '2050-01-01');
      let phone = await startedPhone();
      const id = await phone.write(
        addRepeat,
        { transaction: transactionDraft({ date: start }) },
        { ...rest, savesItself: true },
      );
      // `reached` counts the days that are behind it, and `dropped` names those that she skipped or deleted.
      let model = { reached: 0, dropped: [] };
      let backup = { bytes: (await packBook(phone, unwatched)).bytes, model };
      let today = '2024-01-01';
      const saved = async () => (await phone.read(latestTransactions, 9999)).reverse();
      const reach = (day) =>
        (model = { ...model, reached: Math.max(model.reached, all.filter((each) => each <= day).length) });

      async function open(day) {
        const found = await phone.read(selfSaving, day);
        await Promise.all([...found, ...found].map((each) => phone.write(saveItself, each, day)));
        if (new Date(day) - new Date(all[model.reached]) <= 330 * DAY_MS) reach(day);
        const expected = all.slice(0, model.reached).filter((each) => !model.dropped.includes(each));
        expect((await saved()).map(({ date }) => date)).toEqual(expected);
      }

      for (const { event, wait, wrongBy } of events) {
        const [[oldest], next] = [await saved(), all[model.reached]];
        if (event === 'restart') await phone.close();
        if (event === 'backup') backup = { bytes: (await packBook(phone, unwatched)).bytes, model };
        if (event === 'restore' || event === 'newPhone') {
          phone = await restoreBytes(event === 'restore' ? phone : newPhone(), backup.bytes);
          model = backup.model;
        }
        if (event === 'delete' && oldest) {
          await phone.write(deleteRecords, 'transactions', [oldest.id]);
          model = { ...model, dropped: [...model.dropped, oldest.date] };
        }
        if (event === 'purge') await phone.write(purgeDeletions, await phone.read(listDeletions));
        if (event === 'skip' && next) {
          await phone.write(settleDay, id, next, null);
          model = { reached: model.reached + 1, dropped: [...model.dropped, next] };
        }
        if (event === 'bin') await phone.write(restore, await phone.write(deleteRecords, 'repeats', [id]));
        if (event === 'clock') await open(shiftDay(today, wrongBy));
        await open((today = shiftDay(today, wait)));
      }
      await phone.write(saveWaiting, id, today);
      reach(today);
      await open(today);
    }),
    fuzzRuns({ seed: 16, numRuns: 12 }),
  );
}, 120_000);

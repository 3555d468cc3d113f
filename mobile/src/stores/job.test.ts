import { expect, it, vi } from 'vitest';
import { jobStore, runJob, runQuietly } from './job';

vi.mock('#/platform/nextTurn', () => ({ nextTurn: () => new Promise((resolve) => setTimeout(resolve)) }));

it('a job that nobody asked for disables no button, and ends before the one that she asks for begins', async () => {
  const events = [];
  const quiet = runQuietly(async (pause) => {
    try {
      for (;;) await pause(0);
    } catch {
      events.push('gave way');
    }
  });
  expect(jobStore.getState().busy).toBe(false);
  await runJob(async () => {
    await runQuietly(async () => events.push('slipped in'));
    events.push('asked for');
  });
  await quiet;
  expect(events).toEqual(['gave way', 'asked for']);
});

import { create } from 'zustand';
import type { MessageKey } from '#/i18n';
import type { Progress } from '#/lib/progress';
import { Refusal } from '#/lib/refusal';
import { nextTurn } from '#/platform/nextTurn';

const LONGEST_STEP_MS = 16;

interface JobState {
  /** Also while a question is open or a file is being picked: no backup may slip in before a restore. */
  busy: boolean;
  work: { label: MessageKey; done: number } | null;
}

export const jobStore = create<JobState>(() => ({ busy: false, work: null }));

let quietJob: Promise<unknown> | null = null;

/** Long jobs, such as backing up, restoring and importing, take turns: a job asked for during another is dropped. */
export async function runJob(job: () => Promise<unknown>): Promise<void> {
  if (jobStore.getState().busy) return;
  jobStore.setState({ busy: true });
  try {
    if (quietJob) await quietJob;
    await job();
  } finally {
    jobStore.setState({ busy: false });
  }
}

/** Has the work pause often enough for the screen to answer. A quiet job ends there if the user wants another. */
function paced(show: (done: number) => void): Progress {
  let [resumed, shown] = [performance.now(), 0];
  return async (done) => {
    if (quietJob && jobStore.getState().busy) throw new Refusal('error.notSaved');
    if (performance.now() - resumed < LONGEST_STEP_MS) return;
    if (Math.abs(done - shown) >= 0.01) show((shown = done));
    await nextTurn();
    resumed = performance.now();
  };
}

/** Runs a job that nobody asked for. It disables no button, and gives way to any job that is asked for. */
export async function runQuietly(job: (pause: Progress) => Promise<unknown>): Promise<void> {
  if (jobStore.getState().busy || quietJob) return;
  quietJob = job(paced(() => undefined)).finally(() => (quietJob = null));
  await quietJob;
}

/** Shows how far the work is. */
export async function withProgress<Result>(
  label: MessageKey,
  work: (progress: Progress) => Promise<Result>,
): Promise<Result> {
  jobStore.setState({ work: { label, done: 0 } });
  try {
    return await work(paced((done) => jobStore.setState({ work: { label, done } })));
  } finally {
    jobStore.setState({ work: null });
  }
}

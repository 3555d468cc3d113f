import { create } from 'zustand';
import type { MessageKey } from '#/i18n';
import type { Progress } from '#/lib/progress';
import { nextTurn } from '#/platform/nextTurn';

const LONGEST_STEP_MS = 50;

interface JobState {
  /** Also while a question is open or a file is being picked: no backup may slip in before a restore. */
  busy: boolean;
  work: { label: MessageKey; done: number } | null;
}

export const jobStore = create<JobState>(() => ({ busy: false, work: null }));

/** Long jobs, such as backing up, restoring and importing, take turns: a job asked for during another is dropped. */
export async function runJob(job: () => Promise<unknown>): Promise<void> {
  if (jobStore.getState().busy) return;
  jobStore.setState({ busy: true });
  try {
    await job();
  } finally {
    jobStore.setState({ busy: false });
  }
}

/** Shows how far the work is, and has it pause often enough for the screen to answer. */
export async function withProgress<Result>(
  label: MessageKey,
  work: (progress: Progress) => Promise<Result>,
): Promise<Result> {
  let resumed = performance.now();
  jobStore.setState({ work: { label, done: 0 } });
  try {
    return await work(async (done) => {
      if (performance.now() - resumed < LONGEST_STEP_MS) return;
      jobStore.setState({ work: { label, done } });
      await nextTurn();
      resumed = performance.now();
    });
  } finally {
    jobStore.setState({ work: null });
  }
}

import { create } from 'zustand';
import type { MessageKey } from '../i18n';
import type { Progress } from '../lib/progress';
import { nextTurn } from '../platform/nextTurn';

const LONGEST_STEP_MS = 50;

interface JobState {
  /** Also while a question is open or a file is being picked: no backup may slip in before a restore. */
  busy: boolean;
  work: { label: MessageKey; done: number } | null;
}

export const backupJobStore = create<JobState>(() => ({ busy: false, work: null }));

/** Signing in, backing up, restoring and wiping take turns: a job asked for during another is dropped. */
export async function runBackupJob(job: () => Promise<unknown>): Promise<void> {
  if (backupJobStore.getState().busy) return;
  backupJobStore.setState({ busy: true });
  try {
    await job();
  } finally {
    backupJobStore.setState({ busy: false });
  }
}

/** Shows how far the work is, and has it pause often enough for the screen to answer. */
export async function withProgress<Result>(
  label: MessageKey,
  work: (progress: Progress) => Promise<Result>,
): Promise<Result> {
  let resumed = performance.now();
  backupJobStore.setState({ work: { label, done: 0 } });
  try {
    return await work(async (done) => {
      if (performance.now() - resumed < LONGEST_STEP_MS) return;
      backupJobStore.setState({ work: { label, done } });
      await nextTurn();
      resumed = performance.now();
    });
  } finally {
    backupJobStore.setState({ work: null });
  }
}

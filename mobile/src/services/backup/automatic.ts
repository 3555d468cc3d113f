import { AppState } from 'react-native';
import { BackendFailure } from '#/api/backend';
import { reportCrash } from '#/platform/crashes';
import { runJob, withProgress } from '#/stores/job';
import { cloudOf, endIfExpired, loadSession, sessionStore } from '#/stores/session';
import { backUpIfDue } from './backup';

async function backUpInBackground(): Promise<void> {
  const { session } = sessionStore.getState();
  if (!session) return;
  await withProgress('backup.working', (progress) => backUpIfDue(cloudOf(session), progress))
    .catch(endIfExpired)
    // Nobody is looking: the Account screen shows that it failed.
    .catch((error: unknown) => error instanceof BackendFailure || reportCrash(error));
}

/** Call once the book is open. Resumes the session, and backs up in the background until stopped. */
export function startAutomaticBackup(): () => void {
  runJob(loadSession).catch(reportCrash);
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') void runJob(backUpInBackground);
  });
  return () => subscription.remove();
}

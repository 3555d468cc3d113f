import { AppState } from 'react-native';
import { BackendFailure } from '#/api/backend';
import { writeEssentials, type Essentials } from '#/db/backup/essentials';
import type { Packed } from '#/db/backup/snapshot/pack';
import { readBackupState } from '#/db/backup/state';
import { causeOf } from '#/db/failures';
import { HOUR_MS, isRecent } from '#/lib/backup/age';
import type { Progress } from '#/lib/progress';
import { now } from '#/lib/time/clock';
import { reportCrash } from '#/platform/crashes';
import { lockStore } from '#/stores/appLock';
import { healthStore, noticeDamage, shelf } from '#/stores/book';
import { jobStore, runJob, runQuietly, withProgress } from '#/stores/job';
import { accountOf, cloudOf, endIfExpired, loadSession, sessionStore } from '#/stores/session';
import { settingsStore } from '#/stores/settings';
import { backUpIfDue, inspectCloud, packBook } from './backup';
import { copyIfDue } from './dailyCopy';

/** She has opened the app to do something, and that comes first. */
const SETTLING_MS = 5000;

let lookedAt: number | null = null;

/** Nobody is waiting for an answer: Home and Account show what failed. */
const unattended = (work: Promise<unknown>) =>
  work
    .catch(endIfExpired)
    .catch(noticeDamage)
    .catch((error: unknown) => error instanceof BackendFailure || causeOf(error) || reportCrash(error));

async function visitCloud(pack: (progress: Progress) => Promise<Packed>): Promise<void> {
  const { session } = sessionStore.getState();
  if (!session || session.userId !== (await shelf.read(readBackupState)).account?.userId) return;
  await withProgress('backup.working', (progress) => backUpIfDue(cloudOf(session), progress, pack));
  if (!isRecent(lookedAt, HOUR_MS)) await lookAtCloud();
}

async function lookAtCloud(): Promise<void> {
  const { session } = sessionStore.getState();
  if (!session) return;
  await inspectCloud(cloudOf(session));
  lookedAt = now();
}

/** Learns what other phones have done to the backup, or to the account. */
export const refreshCloud = (): Promise<void> => runQuietly(() => unattended(lookAtCloud()));

/** The phone's copy and the cloud's backup, when due, from one check and one packing of the book. */
const keepSafe = () =>
  runQuietly(async (pause) => {
    if (healthStore.getState().damaged) return;
    let packed: Promise<Packed> | undefined;
    const pack = (progress: Progress) => (packed ??= packBook(shelf, progress));
    await unattended(copyIfDue(shelf, () => pack(pause)));
    if (!jobStore.getState().busy) await unattended(visitCloud(pack));
  });

export function currentEssentials(): Essentials {
  const { session } = sessionStore.getState();
  return {
    appLock: lockStore.getState().enabled,
    account: session && accountOf(session),
    language: settingsStore.getState().settings.language,
  };
}

let essentialsWritten: Promise<unknown> = Promise.resolve();

function keepEssentials(): void {
  const essentials = currentEssentials();
  essentialsWritten = essentialsWritten.then(() => unattended(writeEssentials(shelf.storage, essentials)));
}

/** Call once the book is open. Resumes the session, and keeps the book safe until stopped. */
export function startAutomaticBackup(): () => void {
  let timer = setTimeout(keepSafe, SETTLING_MS);
  let stops: (() => void)[] | null = [];
  runJob(loadSession)
    .then(() => {
      stops?.push(
        ...[lockStore, sessionStore, settingsStore].map((store) => store.subscribe(keepEssentials)),
      );
      if (stops) keepEssentials();
    })
    .catch(reportCrash);
  const subscription = AppState.addEventListener('change', (state) => {
    clearTimeout(timer);
    if (state === 'active') timer = setTimeout(keepSafe, SETTLING_MS);
    if (state === 'background') void keepSafe();
  });
  return () => {
    clearTimeout(timer);
    subscription.remove();
    stops?.forEach((stop) => stop());
    stops = null;
  };
}

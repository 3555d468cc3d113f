import type { Session, SignInProvider } from '@ledger/shared';
import { backend } from '#/api';
import { BackendFailure } from '#/api/backend';
import { noteSignOut, writeBackupState } from '#/db/backup/state';
import { say } from '#/hooks/job';
import { currentLocale } from '#/i18n';
import { confirm } from '#/kit/overlays/Dialog';
import { Refusal } from '#/lib/refusal';
import { appPlatform, askForCredential } from '#/platform/account/signIn';
import { clearCachedFiles } from '#/platform/files/files';
import { wipe } from '#/services/backup/restore';
import { writeBook } from '#/stores/book';
import { withProgress } from '#/stores/job';
import { appBook, beginSession, endSession } from '#/stores/session';
import { reloadSettings } from '#/stores/settings';

// A browser blocks a window that opens long after the tap, so a second try does not wait for the server.
let providerToRetry: SignInProvider | undefined;

/** Null when the user backs out. */
async function openSession(): Promise<Session | null> {
  const provider =
    providerToRetry ?? (await withProgress('account.connecting', () => backend.signInProvider(appPlatform)));
  providerToRetry = undefined;
  const credential = await askForCredential(provider).catch(() => {
    providerToRetry = provider;
    throw new Refusal('account.signInFailed');
  });
  return credential && withProgress('account.connecting', () => backend.signIn(credential));
}

// With no connection the phone still forgets the token, and the server lets it expire.
const closeSession = ({ token }: Session) => void backend.signOut(token).catch(() => undefined);

export async function signIn(): Promise<Session | null> {
  const session = await openSession();
  if (session) await beginSession(session);
  return session;
}

export async function signOut(session: Session): Promise<void> {
  closeSession(session);
  await endSession();
  await writeBook(noteSignOut);
}

/** Returns false when the server wants a recent sign-in and the user backs out of it. */
async function deleteOnServer(session: Session): Promise<boolean> {
  const { t } = currentLocale();
  const remove = ({ token }: Session) =>
    withProgress('account.connecting', () => backend.deleteAccount(token));
  try {
    await remove(session);
    return true;
  } catch (error) {
    if (!(error instanceof BackendFailure && error.kind === 'signInTooOld')) throw error;
  }
  const agreed = await confirm({ title: t('account.signInToDelete'), yes: t('account.signIn') });
  const fresh = agreed && (await openSession());
  if (!fresh) return false;
  if (fresh.userId !== session.userId) {
    closeSession(fresh);
    throw new Refusal('account.otherAccount');
  }
  await remove(fresh);
  return true;
}

async function offerWipe(): Promise<void> {
  const { t } = currentLocale();
  const agreed = await confirm({
    title: t('account.wipeQuestion'),
    message: t('account.wipeWarning'),
    yes: t('account.wipe'),
    no: t('account.keepRecords'),
    destructive: true,
  });
  if (!agreed) return;
  try {
    await withProgress('account.wiping', () => wipe(appBook));
  } finally {
    // Also when the wipe's last step, rewriting the file, has failed for want of space.
    await Promise.all([clearCachedFiles(), reloadSettings()]);
  }
}

export async function deleteAccount(session: Session): Promise<void> {
  const { t } = currentLocale();
  const agreed = await confirm({
    title: t('account.deleteQuestion'),
    message: t('account.deleteWarning'),
    yes: t('common.delete'),
    destructive: true,
  });
  if (!agreed || !(await deleteOnServer(session))) return;
  await endSession();
  await writeBook(noteSignOut);
  await writeBook(writeBackupState, { lastBackupAt: null });
  say('account.deleted');
  await offerWipe();
}

import type { Session, SignInProvider } from '@ledger/shared';
import { backend } from '#/api';
import { BackendFailure } from '#/api/backend';
import { noteSignOut } from '#/db/backup/state';
import { say } from '#/hooks/job';
import { currentLocale } from '#/i18n';
import { confirm } from '#/kit/overlays/Dialog';
import { confirmDelete } from '#/kit/overlays/questions';
import { Refusal } from '#/lib/refusal';
import { appPlatform, askForCredential } from '#/platform/account/signIn';
import { shelf } from '#/stores/book';
import { withProgress } from '#/stores/job';
import { beginSession, endSession, forgetDeletedAccount, sessionStore } from '#/stores/session';
import { offerErase } from './erase';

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

export const currentSession = async () => sessionStore.getState().session ?? signIn();

export async function signOut(session: Session): Promise<void> {
  closeSession(session);
  await endSession();
  await shelf.write(noteSignOut);
}

export async function signOutOthers({ token }: Session): Promise<void> {
  await withProgress('account.connecting', () => backend.signOutOthers(token));
  say('account.othersSignedOut');
}

const isUnanswered = (error: unknown) => error instanceof BackendFailure && error.kind === 'unavailable';

/** Only the answer may have been lost, so it asks once more, and never claims that nothing was done. */
function remove({ token }: Session): Promise<void> {
  return withProgress('account.connecting', () =>
    backend.deleteAccount(token).catch(async (error: unknown) => {
      if (!isUnanswered(error)) throw error;
      await backend.deleteAccount(token).catch(() => Promise.reject(new Refusal('account.deleteUnknown')));
    }),
  );
}

/** Returns false when the server wants a recent sign-in and the user backs out of it. */
async function deleteOnServer(session: Session): Promise<boolean> {
  const { t } = currentLocale();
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

export async function deleteAccount(session: Session): Promise<void> {
  const { t } = currentLocale();
  const agreed = await confirmDelete(t('account.deleteQuestion'), t('account.deleteWarning'));
  if (!agreed || !(await deleteOnServer(session))) return;
  await forgetDeletedAccount();
  say('account.deleted');
  await offerErase('account.wipeQuestion');
}

import type { Session } from '@ledger/shared';
import { create } from 'zustand';
import { backend } from '#/api';
import { BackendFailure, type Backend } from '#/api/backend';
import { readEssentials } from '#/db/backup/essentials';
import type { Shelf } from '#/db/backup/shelf';
import { noteAccountDeleted, noteSignIn, readBackupState, type Account } from '#/db/backup/state';
import { clearToken, readToken, saveToken } from '#/platform/account/token';
import { setCrashUser } from '#/platform/crashes';
import { shelf } from './book';

export const sessionStore = create<{ session: Session | null }>(() => ({ session: null }));

/** A book, and the signed-in account that it is backed up to. */
export interface Cloud {
  book: Shelf;
  backend: Backend;
  token: string;
}

export const cloudOf = ({ token }: Session): Cloud => ({ book: shelf, backend, token });
export const accountOf = ({ token: _token, ...account }: Session): Account => account;

function adopt(session: Session | null): void {
  sessionStore.setState({ session });
  setCrashUser(session?.userId ?? null);
}

export async function endSession(): Promise<void> {
  adopt(null);
  await clearToken();
}

export async function loadSession(): Promise<void> {
  const stored = shelf.read(readBackupState).catch(() => readEssentials(shelf.storage));
  const [token, { account }] = await Promise.all([readToken(), stored]);
  if (token && account) return adopt({ ...account, token });
  // On iOS the token outlives a reinstall, and the new book must not inherit it.
  if (account !== undefined) await endSession();
}

/** A book that is damaged, or has no room, cannot store the account. The session then lasts until the app closes. */
export async function beginSession(session: Session): Promise<void> {
  // In this order, being closed halfway can never pair one account's token with another's backup state.
  await endSession();
  await shelf.write(noteSignIn, accountOf(session)).then(
    () => saveToken(session.token),
    () => undefined,
  );
  adopt(session);
}

export async function forgetDeletedAccount(): Promise<void> {
  await endSession();
  await shelf.write(noteAccountDeleted);
}

/** Rethrows, after signing out if the server no longer knows the session or the account. */
export async function endIfExpired(error: unknown): Promise<never> {
  if (error instanceof BackendFailure && error.kind === 'signedOut') await endSession();
  if (error instanceof BackendFailure && error.kind === 'accountDeleted') await forgetDeletedAccount();
  throw error;
}

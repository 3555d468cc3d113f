import type { Session } from '@ledger/shared';
import { create } from 'zustand';
import { backend } from '#/api';
import { BackendFailure, type Backend } from '#/api/backend';
import type { Book } from '#/db/book';
import { noteSignIn, readBackupState } from '#/db/backup/state';
import { clearToken, readToken, saveToken } from '#/platform/account/token';
import { setCrashUser } from '#/platform/crashes';
import { readBook, writeBook } from './book';

export const sessionStore = create<{ session: Session | null }>(() => ({ session: null }));

export type OpenBook = Pick<Book, 'read' | 'write'>;

/** A book, and the signed-in account that it is backed up to. */
export interface Cloud {
  book: OpenBook;
  backend: Backend;
  token: string;
}

export const appBook: OpenBook = { read: readBook, write: writeBook };
export const cloudOf = ({ token }: Session): Cloud => ({ book: appBook, backend, token });

function adopt(session: Session | null): void {
  sessionStore.setState({ session });
  setCrashUser(session?.userId ?? null);
}

export async function endSession(): Promise<void> {
  adopt(null);
  await clearToken();
}

export async function loadSession(): Promise<void> {
  const [token, { account }] = await Promise.all([readToken(), readBook(readBackupState)]);
  if (token && account) return adopt({ ...account, token });
  // On iOS the token outlives a reinstall, and the new book must not inherit it.
  await endSession();
}

export async function beginSession(session: Session): Promise<void> {
  const { token, ...account } = session;
  // In this order, being closed halfway can never pair one account's token with another's backup state.
  await endSession();
  await writeBook(noteSignIn, account);
  await saveToken(token);
  adopt(session);
}

/** Rethrows, after signing out if the server no longer knows the session. */
export async function endIfExpired(error: unknown): Promise<never> {
  if (error instanceof BackendFailure && ['signedOut', 'accountDeleted'].includes(error.kind))
    await endSession();
  throw error;
}

import type { AppPlatform, BackupInfo, Credential, Session, SignInProvider } from '@ledger/shared';

export type FailureKind =
  | 'offline'
  /** The session has ended, or the ID token was turned down. */
  | 'signedOut'
  /** The session's account was deleted, with its backup, on this phone or another. */
  | 'accountDeleted'
  | 'signInTooOld'
  /** The stored backup is not the one that the upload meant to replace. */
  | 'conflict'
  | 'tooLarge'
  | 'rateLimited'
  /** The server found the request malformed, so trying again will not help. */
  | 'rejected'
  /** A server error, a stalled or broken connection, or an answer that is not the backend's. */
  | 'unavailable';

export class BackendFailure extends Error {
  constructor(readonly kind: FailureKind) {
    super(kind);
  }
}

/** Hears how much of a transfer is done, from 0 to 1. */
export type OnProgress = (fraction: number) => void;

export interface Upload {
  /** The gzip-compressed snapshot. */
  bytes: Uint8Array;
  /** The ETag of the backup that this one may replace, or null if the account must have none. */
  replaces: string | null;
  onProgress?: OnProgress;
}

/** Every call that fails rejects with a `BackendFailure`. */
export interface Backend {
  signInProvider(platform: AppPlatform): Promise<SignInProvider>;
  signIn(credential: Credential): Promise<Session>;
  signOut(token: string): Promise<void>;
  /** Ends every session of the account but this one. */
  signOutOthers(token: string): Promise<void>;
  /** Also succeeds if the account is deleted already, so it can be repeated when an answer is lost. */
  deleteAccount(token: string): Promise<void>;
  describeBackup(token: string): Promise<BackupInfo | null>;
  getBackup(token: string, onProgress?: OnProgress): Promise<{ info: BackupInfo; bytes: Uint8Array } | null>;
  putBackup(token: string, upload: Upload): Promise<BackupInfo>;
  deleteBackup(token: string): Promise<void>;
}

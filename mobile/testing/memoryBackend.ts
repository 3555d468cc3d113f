import {
  API_LIMITS,
  type BackupInfo,
  type Credential,
  isLiveRecord,
  snapshotHeadSchema,
  UNCOUNTED_TABLES,
} from '@ledger/shared';
import { gunzipSync, strFromU8 } from 'fflate';
import { v4 as uuid } from 'uuid';
import { type Backend, BackendFailure } from '#/api/backend';

const FAULTS = { offline: 'offline', 401: 'signedOut', 500: 'unavailable' } as const;

interface MemoryBackend extends Backend {
  /** While set, every call fails this way. */
  fault: keyof typeof FAULTS | null;
  /** The stored snapshots, by user id. */
  backups: Map<string, { info: BackupInfo; bytes: Uint8Array }>;
}

/** What choosing the named account gives, for the stand-in's `signIn`. */
export function credentialFor(name: string): Credential {
  const nonce = uuid();
  return { idToken: `${name}:${nonce}`, nonce };
}

function describeSnapshot(bytes: Uint8Array): BackupInfo {
  try {
    const snapshot = JSON.parse(strFromU8(gunzipSync(bytes)));
    const records = Object.entries<object[]>(snapshot.tables)
      .flatMap(([name, rows]) => (UNCOUNTED_TABLES.includes(name) ? [] : rows))
      .filter(isLiveRecord).length;
    return { ...snapshotHeadSchema.parse(snapshot), records, etag: `"${uuid()}"` };
  } catch {
    throw new BackendFailure('rejected');
  }
}

/** The backend's stand-in for screen tests. The contract test holds it to the real server's behaviour. */
export function createMemoryBackend(): MemoryBackend {
  const userIds = new Map<string, string>();
  const sessions = new Map<string, { name: string; userId: string; startedAt: number }>();
  const usedIdTokens = new Set<string>();

  function connect() {
    if (self.fault) throw new BackendFailure(FAULTS[self.fault]);
  }

  function isOrphaned(token: string) {
    connect();
    const session = sessions.get(token);
    return session !== undefined && userIds.get(session.name) !== session.userId;
  }

  function sessionOf(token: string) {
    if (isOrphaned(token)) throw new BackendFailure('accountDeleted');
    const session = sessions.get(token);
    if (!session) throw new BackendFailure('signedOut');
    return session;
  }

  const self: MemoryBackend = {
    fault: null,
    backups: new Map(),
    async signInProvider() {
      connect();
      return { clientId: 'stand-in', authorizationEndpoint: 'about:blank', tokenEndpoint: null, demo: true };
    },
    async signIn({ idToken, nonce }) {
      connect();
      const [name = '', signedNonce] = idToken.split(':');
      if (signedNonce !== nonce || usedIdTokens.has(idToken)) throw new BackendFailure('signedOut');
      usedIdTokens.add(idToken);
      const [token, userId] = [uuid(), userIds.get(name) ?? uuid()];
      userIds.set(name, userId);
      sessions.set(token, { name, userId, startedAt: Date.now() });
      return { token, userId, email: `${name}@demo.invalid` };
    },
    async signOut(token) {
      sessionOf(token);
      sessions.delete(token);
    },
    async signOutOthers(token) {
      const { userId } = sessionOf(token);
      for (const [other, session] of sessions) {
        if (session.userId === userId && other !== token) sessions.delete(other);
      }
    },
    async deleteAccount(token) {
      if (isOrphaned(token)) return;
      const { name, userId, startedAt } = sessionOf(token);
      if (Date.now() - startedAt > API_LIMITS.recentSignInMs) throw new BackendFailure('signInTooOld');
      userIds.delete(name);
      self.backups.delete(userId);
    },
    async describeBackup(token) {
      return self.backups.get(sessionOf(token).userId)?.info ?? null;
    },
    async getBackup(token, onProgress) {
      const backup = self.backups.get(sessionOf(token).userId) ?? null;
      onProgress?.(1);
      return backup;
    },
    async putBackup(token, { bytes, replaces, onProgress }) {
      const { userId } = sessionOf(token);
      if (bytes.length > API_LIMITS.compressedBytes) throw new BackendFailure('tooLarge');
      if ((self.backups.get(userId)?.info.etag ?? null) !== replaces) throw new BackendFailure('conflict');
      const info = describeSnapshot(bytes);
      onProgress?.(1);
      self.backups.set(userId, { info, bytes });
      return info;
    },
    async deleteBackup(token) {
      self.backups.delete(sessionOf(token).userId);
    },
  };
  return self;
}

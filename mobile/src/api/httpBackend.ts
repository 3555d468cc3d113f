import {
  type ApiErrorCode,
  API_LIMITS,
  BACKUP_HEADERS,
  backupInfoSchema,
  ERROR_HEADER,
  sessionSchema,
  signInProviderSchema,
} from '@ledger/shared';
import type { z } from 'zod';
import { type Backend, BackendFailure, type FailureKind } from './backend';
import { type Exchange, exchange } from './exchange';

const FAILURE_BY_STATUS: Record<number, FailureKind> = {
  400: 'rejected',
  401: 'signedOut',
  412: 'conflict',
  413: 'tooLarge',
  429: 'rateLimited',
};

const bearer = (token: string) => ({ Authorization: `Bearer ${token}` });
const says = (answer: XMLHttpRequest, code: ApiErrorCode) => answer.getResponseHeader(ERROR_HEADER) === code;

/** A Wi-Fi login page or a proxy can answer 200 too; only an answer of the backend's shape is believed. */
function believed<T>(schema: z.ZodType<T>, read: () => unknown): T {
  try {
    return schema.parse(read());
  } catch {
    throw new BackendFailure('unavailable');
  }
}

const jsonOf = <T>(answer: XMLHttpRequest, schema: z.ZodType<T>) =>
  believed(schema, () => JSON.parse(answer.responseText));

const infoOf = (answer: XMLHttpRequest) =>
  believed(backupInfoSchema, () =>
    Object.fromEntries(
      Object.entries(BACKUP_HEADERS).map(([field, header]) => [field, answer.getResponseHeader(header)]),
    ),
  );

export function createHttpBackend(address: string, isOnline: () => Promise<boolean>): Backend {
  async function requireConnection() {
    if (!(await isOnline())) throw new BackendFailure('offline');
  }

  async function call(path: string, success: number, request: Exchange) {
    await requireConnection();
    const answer = await exchange(address.replace(/\/+$/, '') + path, request).catch(async (failure) => {
      await requireConnection();
      throw failure;
    });
    if (answer.status === success || says(answer, 'no_backup')) return answer;
    if (says(answer, 'sign_in_too_old')) throw new BackendFailure('signInTooOld');
    if (says(answer, 'account_deleted')) throw new BackendFailure('accountDeleted');
    throw new BackendFailure(FAILURE_BY_STATUS[answer.status] ?? 'unavailable');
  }

  return {
    async signInProvider(platform) {
      const answer = await call(`/auth/provider?platform=${platform}`, 200, { method: 'GET' });
      return jsonOf(answer, signInProviderSchema);
    },
    async signIn(credential) {
      const headers = { 'Content-Type': 'application/json' };
      const body = JSON.stringify(credential);
      return jsonOf(await call('/auth/google', 200, { method: 'POST', headers, body }), sessionSchema);
    },
    async signOut(token) {
      await call('/auth/signout', 204, { method: 'POST', headers: bearer(token) });
    },
    async signOutOthers(token) {
      await call('/auth/signout-others', 204, { method: 'POST', headers: bearer(token) });
    },
    async deleteAccount(token) {
      await call('/account', 204, { method: 'DELETE', headers: bearer(token) }).catch((failure) => {
        if (failure.kind !== 'accountDeleted') throw failure;
      });
    },
    async describeBackup(token) {
      const answer = await call('/backup', 200, { method: 'HEAD', headers: bearer(token) });
      return says(answer, 'no_backup') ? null : infoOf(answer);
    },
    async getBackup(token, onProgress) {
      const answer = await call('/backup', 200, {
        method: 'GET',
        headers: bearer(token),
        responseType: 'arraybuffer',
        onDownload: onProgress,
      });
      return says(answer, 'no_backup')
        ? null
        : { info: infoOf(answer), bytes: new Uint8Array(answer.response) };
    },
    async putBackup(token, { bytes, replaces, onProgress }) {
      if (bytes.length > API_LIMITS.compressedBytes) throw new BackendFailure('tooLarge');
      const condition: Record<string, string> =
        replaces === null ? { 'If-None-Match': '*' } : { 'If-Match': replaces };
      const headers = { ...bearer(token), ...condition, 'Content-Type': 'application/gzip' };
      return infoOf(
        await call('/backup', 200, { method: 'PUT', headers, body: bytes, onUpload: onProgress }),
      );
    },
    async deleteBackup(token) {
      await call('/backup', 204, { method: 'DELETE', headers: bearer(token) });
    },
  };
}

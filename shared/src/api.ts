import { z } from 'zod';
import { idSchema, timestampSchema } from './values';

const MIB = 1024 * 1024;

export const API_LIMITS = {
  /** Room for 1,000,000 records with long notes. */
  compressedBytes: 256 * MIB,
  unpackedBytes: 1024 * MIB,
  rows: 2_000_000,
  /** How many times its packed size a snapshot may unpack to. Ids keep a real book far below this. */
  unpackRatio: 200,
  /** How long after signing in a session may delete its account. */
  recentSignInMs: 5 * 60_000,
  /** How long the app waits on a call that makes no progress. */
  stallMs: 15_000,
} as const;

/** Tells a file made to swamp its reader after its first few megabytes, long before the size limit would. */
export const unpacksTooFar = (packedSoFar: number, unpackedSoFar: number): boolean =>
  unpackedSoFar > 4 * MIB + packedSoFar * API_LIMITS.unpackRatio;

/** Every error code of the API, with its HTTP status. */
export const API_ERRORS = {
  invalid_request: 400,
  invalid_snapshot: 400,
  invalid_id_token: 401,
  signed_out: 401,
  account_deleted: 401,
  sign_in_too_old: 403,
  no_backup: 404,
  not_found: 404,
  conflict: 412,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;
export type ApiErrorCode = keyof typeof API_ERRORS;

/** Repeats the body's error code, since an answer to HEAD has no body. */
export const ERROR_HEADER = 'Ledger-Error';

export const platformSchema = z.enum(['android', 'ios', 'web']);
export type AppPlatform = z.infer<typeof platformSchema>;

export const signInProviderSchema = z.object({
  clientId: z.string(),
  authorizationEndpoint: z.string(),
  /** Null where the ID token comes straight back, with no code to exchange. */
  tokenEndpoint: z.string().nullable(),
  demo: z.boolean(),
});
export type SignInProvider = z.infer<typeof signInProviderSchema>;

export const credentialSchema = z.object({ idToken: z.string().min(1), nonce: z.string().min(1).max(200) });
export type Credential = z.infer<typeof credentialSchema>;

export const sessionSchema = z.object({
  token: z.string().min(1),
  userId: idSchema,
  email: z.string().nullable(),
});
export type Session = z.infer<typeof sessionSchema>;

/** What every version of the snapshot says about itself. The server reads no further into the format. */
export const snapshotHeadSchema = z.object({
  schemaVersion: z.int32().min(1),
  createdAt: timestampSchema,
  deviceId: z.string().regex(/^[\w-]{1,64}$/),
});

/** Whether a row of a counted table counts towards the size of the book. */
export const isLiveRecord = (row: object): boolean => !('deleted' in row && row.deleted);

const digits = z.string().regex(/^\d+$/).transform(Number);

/** A stored backup, as read from the response headers that `BACKUP_HEADERS` names. */
export const backupInfoSchema = z.object({
  etag: z.string(),
  schemaVersion: digits,
  createdAt: digits,
  deviceId: z.string(),
  records: digits,
});
export type BackupInfo = z.infer<typeof backupInfoSchema>;

export const BACKUP_HEADERS: Record<keyof BackupInfo, string> = {
  etag: 'ETag',
  schemaVersion: 'Backup-Schema-Version',
  createdAt: 'Backup-Created-At',
  deviceId: 'Backup-Device-Id',
  records: 'Backup-Records',
};

import { createHmac } from 'node:crypto';
import { type Binding, decrypt, encrypt } from './cipher';

/** The server's keys. The first wraps the key of each new backup; any of them unwraps. */
export type Keyring = readonly [Buffer, ...Buffer[]];

interface BackupIdentity {
  userId: string;
  uploadId: string;
  size: number;
}

/** A backup's own key, encrypted by the server's key that `keyId` names. */
interface WrappedKey {
  keyId: string;
  wrappedKey: Uint8Array;
}

export const idOfKey = (key: Buffer): string =>
  createHmac('sha256', key).update('key id').digest('hex').slice(0, 16);

/** The size is bound too, so that a backup cannot be shortened by dropping its last chunks. */
const bindingOf = ({ userId, uploadId, size }: BackupIdentity): Binding => [userId, uploadId, size];

export function wrapKey([current]: Keyring, key: Buffer, backup: BackupIdentity): WrappedKey {
  return { keyId: idOfKey(current), wrappedKey: encrypt(current, key, bindingOf(backup)) };
}

export function unwrapKey(keys: Keyring, backup: BackupIdentity & WrappedKey): Buffer {
  const wrapping = keys.find((key) => idOfKey(key) === backup.keyId);
  if (!wrapping) throw new Error("The backup's key is not in BACKUP_KEYS");
  return decrypt(wrapping, backup.wrappedKey, bindingOf(backup));
}

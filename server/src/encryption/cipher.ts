import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

// Stored bytes depend on every detail here, so a change needs a migration.
const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** What a message belongs to. It is not stored with the message, which opens only for the same values. */
export type Binding = (string | number)[];

export const newKey = (): Buffer => randomBytes(KEY_BYTES);

/** The nonce, the ciphertext and the tag, in that order. */
export function encrypt(key: Uint8Array, plain: Uint8Array, binding: Binding): Buffer {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(JSON.stringify(binding)));
  return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
}

/** Throws, having given out no byte, if the key, the message or its binding is not the original. */
export function decrypt(key: Uint8Array, message: Uint8Array, binding: Binding): Buffer {
  const nonce = message.subarray(0, NONCE_BYTES);
  const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_BYTES })
    .setAAD(Buffer.from(JSON.stringify(binding)))
    .setAuthTag(message.subarray(-TAG_BYTES));
  return Buffer.concat([decipher.update(message.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()]);
}

import { randomBytes, randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

export const HEAD = { schemaVersion: 1, createdAt: 1_800_000_000_000, deviceId: 'phone-1' };

/** Rows that compress poorly: about 100 bytes each, packed. */
const rows = (count: number) =>
  Array.from({ length: count }, () => ({ id: randomUUID(), note: randomBytes(75).toString('base64') }));

export const packed = (fields: object = {}) =>
  gzipSync(JSON.stringify({ ...HEAD, tables: { transactions: rows(1) }, ...fields }));

export const packedBook = (records: number) => packed({ tables: { transactions: rows(records) } });

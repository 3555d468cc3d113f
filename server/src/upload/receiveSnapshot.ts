import { createGunzip, type Gunzip } from 'node:zlib';
import { API_LIMITS, unpacksTooFar } from '@ledger/shared';
import { ApiError } from '../errors';
import { type SnapshotSummary, SnapshotTally } from './SnapshotTally';

const CHUNK_BYTES = 256 * 1024;

const notGzip = () => new ApiError('invalid_snapshot', 'The body is not whole, gzip-compressed UTF-8 text.');

export function checkSize(bytes: number, form: 'compressed' | 'unpacked'): void {
  const limit = API_LIMITS[`${form}Bytes`];
  if (bytes > limit) throw new ApiError('too_large', `A snapshot may hold ${limit} bytes, ${form}.`);
}

/** Gathers whatever pieces the network delivers into chunks worth a database row. */
async function* inChunks(body: AsyncIterable<Uint8Array>): AsyncGenerator<Buffer> {
  let pieces: Uint8Array[] = [];
  let length = 0;
  try {
    for await (const piece of body) {
      pieces.push(piece);
      length += piece.length;
      if (length < CHUNK_BYTES) continue;
      yield Buffer.concat(pieces);
      [pieces, length] = [[], 0];
    }
  } catch {
    throw new ApiError('invalid_request', 'The upload was cut off.');
  }
  if (length > 0) yield Buffer.concat(pieces);
}

async function scan(gunzip: Gunzip): Promise<SnapshotSummary> {
  const tally = new SnapshotTally();
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let size = 0;
  try {
    for await (const piece of gunzip) {
      checkSize((size += piece.length), 'unpacked');
      if (unpacksTooFar(gunzip.bytesWritten, size)) {
        throw new ApiError('too_large', `A snapshot may unpack to ${API_LIMITS.unpackRatio} times its size.`);
      }
      tally.write(decoder.decode(piece, { stream: true }));
    }
    tally.write(decoder.decode());
  } catch (error) {
    throw error instanceof ApiError ? error : notGzip();
  }
  return tally.end();
}

/** Checks a compressed snapshot as it arrives, and hands its bytes to `store`, one chunk at a time. */
export async function receiveSnapshot(
  body: AsyncIterable<Uint8Array>,
  store: (position: number, bytes: Buffer) => Promise<void>,
): Promise<SnapshotSummary & { size: number }> {
  const gunzip = createGunzip({ chunkSize: 64 * 1024 });
  const scanned = scan(gunzip);
  // It is awaited below, but may fail while a chunk is being read or stored.
  scanned.catch(() => {});
  let size = 0;
  try {
    for await (const chunk of inChunks(body)) {
      checkSize(size + chunk.length, 'compressed');
      await Promise.race([scanned, new Promise((written) => gunzip.write(chunk, written))]);
      await store(size, chunk);
      size += chunk.length;
    }
    gunzip.end();
    const summary = await scanned;
    // zlib passes over bytes that trail the stream, which the app's reader would stumble on.
    if (gunzip.bytesWritten !== size) throw notGzip();
    return { ...summary, size };
  } finally {
    gunzip.destroy();
  }
}

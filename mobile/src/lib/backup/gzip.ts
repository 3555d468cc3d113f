import CRC32 from 'crc-32';
import { Gunzip, Gzip } from 'fflate';
import type { Progress } from '#/lib/progress';

const PACKED_PER_STEP = 16_384;
const UNPACKED_PER_STEP = 65_536;
const TRAILER_BYTES = 8;

const lengthOf = (parts: Uint8Array[]): number => parts.reduce((sum, part) => sum + part.length, 0);

export function joinBytes(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const whole = new Uint8Array(lengthOf(parts));
  let offset = 0;
  for (const part of parts) {
    whole.set(part, offset);
    offset += part.length;
  }
  return whole;
}

export const isGzip = (bytes: Uint8Array): boolean => bytes[0] === 0x1f && bytes[1] === 0x8b;

export async function gzip(parts: Uint8Array[], progress: Progress): Promise<Uint8Array<ArrayBuffer>> {
  const packed: Uint8Array[] = [];
  // Level 1: on a phone higher levels take nearly twice as long, to save a tenth.
  const stream = new Gzip({ level: 1, mtime: 0 }, (chunk) => packed.push(chunk));
  for (const [index, part] of parts.entries()) {
    for (let start = 0; start < part.length; start += UNPACKED_PER_STEP) {
      stream.push(part.subarray(start, start + UNPACKED_PER_STEP));
      await progress(index / parts.length);
    }
  }
  stream.push(new Uint8Array(), true);
  return joinBytes(packed);
}

/** Hands over the content piece by piece, and throws at the end if it is cut off or not what was packed. */
export async function gunzip(
  packed: Uint8Array,
  take: (piece: Uint8Array) => void,
  progress: Progress,
): Promise<void> {
  let checksum = 0;
  const stream = new Gunzip((piece) => {
    checksum = CRC32.buf(piece, checksum);
    take(piece);
  });
  for (let start = 0; start < packed.length; start += PACKED_PER_STEP) {
    const end = start + PACKED_PER_STEP;
    stream.push(packed.subarray(start, end), end >= packed.length);
    await progress(start / packed.length);
  }
  // fflate skips the checksum, and without it one flipped bit could change an amount unnoticed.
  const trailer = new DataView(packed.buffer, packed.byteOffset + packed.length - TRAILER_BYTES);
  if (trailer.getInt32(0, true) !== checksum) throw new Error('The gzip checksum does not match');
}

import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { Deflate, Inflate } from 'pako';
import { joinBytes } from '#/lib/files/bytes';
import { Refusal } from '#/lib/refusal';
import type { Progress } from '#/lib/progress';
import { checkSize, checkUnpacked } from './size';

/** Small, since it can unpack to a thousand times as much. */
const PACKED_PER_STEP = 16_384;
const UNPACKED_PER_STEP = 65_536;

const stepsOf = (bytes: Uint8Array): Uint8Array[] =>
  Array.from({ length: Math.ceil(bytes.length / UNPACKED_PER_STEP) }, (_step, index) =>
    bytes.subarray(index * UNPACKED_PER_STEP, (index + 1) * UNPACKED_PER_STEP),
  );

/** Packs what it is given in short steps, and pauses after each. */
export function gzipper(pause: () => Promise<void>) {
  const packed: Uint8Array[] = [];
  let [size, packedSize] = [0, 0];
  // Without a JIT pako takes two thirds of fflate's time, and higher levels save little.
  const stream = new Deflate({ gzip: true, level: 2 });
  stream.onData = (chunk) => {
    packed.push(chunk);
    packedSize += chunk.length;
  };
  return {
    async take(bytes: Uint8Array): Promise<void> {
      checkUnpacked(packedSize, (size += bytes.length));
      for (const step of stepsOf(bytes)) {
        stream.push(step);
        await pause();
      }
    },
    finish(): Uint8Array<ArrayBuffer> {
      stream.push(new Uint8Array(), true);
      const whole = joinBytes(packed);
      checkSize(whole.length, 'compressedBytes');
      return whole;
    },
  };
}

/** A piece can end inside a character, so whatever follows its last ASCII byte waits for the next. */
function textInPieces(): (piece: Uint8Array) => string {
  let held = new Uint8Array();
  return (piece) => {
    const bytes = joinBytes([held, piece]);
    let end = bytes.length;
    while (end > 0 && bytes[end - 1]! > 0x7f) end--;
    // No record has a whole piece without one.
    end ||= bytes.length < UNPACKED_PER_STEP ? 0 : bytes.length;
    held = bytes.subarray(end);
    return utf8toStringLoose(bytes.subarray(0, end));
  };
}

/** Hands over the text piece by piece, and throws at the end if it is cut off or not what was packed. */
export async function gunzipText(
  packed: Uint8Array,
  take: (piece: string) => Promise<void>,
  progress: Progress,
): Promise<void> {
  if (packed[0] !== 0x1f || packed[1] !== 0x8b) throw new Refusal('backup.notABackup');
  checkSize(packed.length, 'compressedBytes');
  const decode = textInPieces();
  const unpacked: Uint8Array[] = [];
  const stream = new Inflate({ chunkSize: UNPACKED_PER_STEP });
  stream.onData = (piece) => unpacked.push(piece);
  let size = 0;
  for (let start = 0; start < packed.length; start += PACKED_PER_STEP) {
    const end = start + PACKED_PER_STEP;
    if (!stream.push(packed.subarray(start, end), end >= packed.length)) throw new Error(stream.msg);
    for (const piece of unpacked.splice(0)) {
      checkUnpacked(end, (size += piece.length));
      await take(decode(piece));
      await progress(start / packed.length);
    }
  }
}

import { API_LIMITS } from '@ledger/shared';
import { Refusal } from '#/lib/refusal';

/** Writing and reading share these limits, so that no backup is made which could not be restored. */
export function checkSize(bytes: number, form: 'compressed' | 'unpacked'): void {
  if (bytes > API_LIMITS[`${form}Bytes`]) throw new Refusal('backup.tooLarge');
}

/** Passes on the pieces of an unpacked snapshot until they come to too much. */
export function withinLimit(take: (piece: Uint8Array) => void): (piece: Uint8Array) => void {
  let size = 0;
  return (piece) => {
    checkSize((size += piece.length), 'unpacked');
    take(piece);
  };
}

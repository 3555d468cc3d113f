import { API_LIMITS, unpacksTooFar } from '@ledger/shared';
import { Refusal } from '#/lib/refusal';

/** Writing and reading share these limits, so that no backup is made which could not be restored. */
export function checkSize(size: number, limit: 'compressedBytes' | 'unpackedBytes' | 'rows'): void {
  if (size > API_LIMITS[limit]) throw new Refusal('backup.tooLarge');
}

export function checkUnpacked(packedSoFar: number, unpackedSoFar: number): void {
  checkSize(unpackedSoFar, 'unpackedBytes');
  if (unpacksTooFar(packedSoFar, unpackedSoFar)) throw new Refusal('backup.tooLarge');
}

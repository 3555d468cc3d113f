import { sweepSignIns } from './accounts';
import { sweepUploads } from './backups';
import type { Database } from './database';

/** Far longer than any upload may take, or than instances' clocks may differ. */
const GRACE_MS = 24 * 3_600_000;

/** Removes expired sessions and ID tokens, and the uploads of instances that died before finishing them. */
export async function sweep(db: Database): Promise<void> {
  const before = new Date(Date.now() - GRACE_MS);
  await sweepSignIns(db, before);
  await sweepUploads(db, before);
}

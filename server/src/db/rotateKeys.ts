import { and, eq, gt, ne, notInArray } from 'drizzle-orm';
import { idOfKey, unwrapKey, wrapKey } from '../encryption/keyring';
import { logFault } from '../errors';
import type { StoredBackup } from './backups';
import type { Store } from './database';
import { backups } from './schema';

const PAGE = 500;

async function rewrap({ db, keys }: Store, backup: StoredBackup): Promise<void> {
  let key: Buffer;
  try {
    key = unwrapKey(keys, backup);
  } catch (fault) {
    // One damaged row must not keep everybody else from their backups.
    return logFault('key rotation', fault);
  }
  await db
    .update(backups)
    .set(wrapKey(keys, key, backup))
    .where(eq(backups.uploadId, backup.uploadId));
}

/** Brings every backup under the first key, so that the others can be dropped. No chunk is rewritten. */
export async function rotateKeys(store: Store): Promise<void> {
  const { db, keys } = store;
  const locked = await db.$count(backups, notInArray(backups.keyId, keys.map(idOfKey)));
  if (locked > 0) throw new Error(`BACKUP_KEYS lacks the key of ${locked} of the stored backups`);

  const outdated = ne(backups.keyId, idOfKey(keys[0]));
  let page: StoredBackup[] = [];
  do {
    const last = page.at(-1);
    const rest = and(outdated, last && gt(backups.userId, last.userId));
    page = await db.select().from(backups).where(rest).orderBy(backups.userId).limit(PAGE);
    for (const backup of page) await rewrap(store, backup);
  } while (page.length === PAGE);
}

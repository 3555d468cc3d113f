import { sql } from 'drizzle-orm';
import { strToU8 } from 'fflate';
import type { Db } from '#/db/book';
import { changeCount } from '#/db/changes';
import { summarizeBook } from '#/db/backup/summary';
import { wrongTotals } from '#/db/derived';
import { causeOf, isDamage } from '#/db/failures';
import { exists, selectValue } from '#/db/select';
import { gzipper } from '#/lib/backup/gzip';
import type { Progress } from '#/lib/progress';
import { Refusal } from '#/lib/refusal';
import { listDeletions } from './purge';
import { readSnapshot, type Feed } from './read';
import { writeSnapshot } from './write';

/** Such a record would move a wallet of one scope and the balance of the other. */
const OUT_OF_SCOPE = sql`(
  SELECT walletId, scope FROM transactions UNION ALL SELECT walletId, 'business' FROM ledger_entries WHERE walletId IS NOT NULL
) AS row CROSS JOIN wallets AS wallet ON wallet.id = row.walletId WHERE wallet.scope <> row.scope`;

export async function checkReferences(db: Db): Promise<void> {
  if (await exists(db, sql`pragma_foreign_key_check`))
    throw new Error('A record points to one that is missing');
  if (await exists(db, OUT_OF_SCOPE)) throw new Error('A record lies in a wallet of another scope');
}

export async function checkBook(db: Db, pause: () => Promise<void>): Promise<void> {
  const verdict = await selectValue<string>(db, 'integrity_check', sql`pragma_integrity_check LIMIT 1`);
  if (verdict !== 'ok') throw new Error(verdict);
  await pause();
  await checkReferences(db);
  const wrong = await wrongTotals(db);
  if (wrong.length > 0) throw new Error(`A recount differs from ${wrong.join()}`);
}

async function pack(db: Db, progress: Progress) {
  let done = 0;
  const pause = () => progress(Math.min(done, 1));
  await pause();
  await checkBook(db, pause);
  const summary = await summarizeBook(db);
  const packer = gzipper(pause);
  const feed: Feed = (take) =>
    writeSnapshot(db, async (part, rows) => {
      done += rows / (summary.records + 1);
      await take(part);
      await packer.take(strToU8(part));
    });
  // Read back as a restore would, so that nothing is written which a restore would refuse.
  const { header } = await readSnapshot(feed, async () => undefined);
  const [changes, deletions] = [await changeCount(db), await listDeletions(db)];
  return { bytes: packer.finish(), header, summary, changes, deletions };
}

export type Packed = Awaited<ReturnType<typeof pack>>;

/** The book as a backup, if it passes every check. For a view. */
export const packChecked = (db: Db, progress: Progress): Promise<Packed> =>
  pack(db, progress).catch((error: unknown) => {
    if (causeOf(error) && !isDamage(error)) throw error;
    throw Object.assign(new Refusal('backup.bookDamaged'), { cause: error });
  });

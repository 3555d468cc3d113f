import type { Db, Query } from '#/db/book';
import { deleteRecords } from '#/db/deletions/delete';
import type { Deletion } from '#/db/deletions/list';
import { restoreDeletion } from '#/db/deletions/restore';
import type { DeletableKind } from '#/db/deletions/rules';
import { currentLocale } from '#/i18n';
import { deletionName } from '#/i18n/names/deletions';
import { categoryName } from '#/i18n/names/money';
import { walletName } from '#/i18n/names/wallets';
import { showToast } from '#/kit/overlays/Toast';
import { explainFailure } from '#/services/failures';
import { writeBook } from '#/stores/book';

/** Runs an action outside a form. Says why when it fails, and returns whether it worked. */
export async function attempt(action: () => Promise<unknown>): Promise<boolean> {
  try {
    await action();
    return true;
  } catch (error) {
    const { key, values } = explainFailure(error);
    showToast(currentLocale().t(key, values), { failed: true });
    return false;
  }
}

/** A write outside a form: see `attempt`. */
export const attemptWrite = <Args extends unknown[]>(query: Query<Args, unknown>, ...args: Args) =>
  attempt(() => writeBook(query, ...args));

/** Says what was done, and offers the write that takes it back. */
export function offerUndo<Args extends unknown[]>(
  done: string,
  undo: Query<Args, unknown>,
  ...args: Args
): void {
  const onPress = () => void attemptWrite(undo, ...args);
  showToast(done, { action: { label: currentLocale().t('common.undo'), onPress } });
}

/** The one way back, for a toast's Undo and for Recently deleted. */
export const restore = (db: Db, { stamp }: Deletion): Promise<void> =>
  restoreDeletion(db, stamp, {
    nameOf: (category) => categoryName(currentLocale(), category),
    walletNameOf: (wallet) => walletName(currentLocale(), wallet),
  });

/** `moveTo` takes over what pointed to the deleted records. */
export async function deleteWithUndo(kind: DeletableKind, ids: string[], moveTo?: string): Promise<void> {
  const deletion = await writeBook(deleteRecords, kind, ids, { moveTo });
  const locale = currentLocale();
  offerUndo(locale.t('deleted.done', { name: deletionName(locale, deletion) }), restore, deletion);
}

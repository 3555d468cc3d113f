import type { Query } from '#/db/book';
import { setDeleted } from '#/db/records';
import { currentLocale } from '#/i18n';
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

export async function deleteWithUndo(
  kind: Parameters<typeof setDeleted>[1],
  ids: string[],
  done: string,
): Promise<void> {
  await writeBook(setDeleted, kind, ids, true);
  offerUndo(done, setDeleted, kind, ids, false);
}

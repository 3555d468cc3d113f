import { readBackupState } from '#/db/backup/state';
import { saveToken } from '#/platform/account/token';
import { healthStore, HEALTHY, shelf } from '#/stores/book';
import { sessionStore } from '#/stores/session';
import { reloadSettings } from '#/stores/settings';

/** After a restore or an erase. */
export async function showNewBook(): Promise<void> {
  // A sign-in made over a damaged book could not be stored until now.
  const { session } = sessionStore.getState();
  const { account } = await shelf.read(readBackupState);
  if (session && session.userId === account?.userId) await saveToken(session.token);
  await reloadSettings();
  healthStore.setState(HEALTHY);
}

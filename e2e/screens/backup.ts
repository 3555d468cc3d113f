import { randomUUID } from 'node:crypto';
import { makeCopy, openAccount, restoreFile, ruinBook, saveFile, signIn } from '../backup/account';
import type { Screen } from '.';

export const screens: Screen[] = [
  { name: 'account', open: openAccount },
  {
    name: 'account-signed-in',
    open: async (app) => {
      await openAccount(app);
      await signIn(app, randomUUID().slice(0, 8));
      await app.tap('backup.now');
      await app.message('backup.done').waitFor();
    },
  },
  {
    name: 'recovery',
    open: async (app) => {
      await openAccount(app);
      await makeCopy(app);
      await ruinBook(app);
      await app.heading('restore.copies').waitFor();
    },
  },
  {
    name: 'restore-question',
    open: async (app) => {
      await openAccount(app);
      await restoreFile(app, await saveFile(app));
      await app.heading('restore.question').waitFor();
    },
  },
];

import type { Db } from '#/db/book';

export const addCategoryLooks = (db: Db): Promise<void> =>
  db.exec(`
    ALTER TABLE categories ADD COLUMN icon TEXT;
    ALTER TABLE categories ADD COLUMN color TEXT`);

import type { Transaction } from '@ledger/shared';
import type { Db } from '#/db/book';
import { getRecord } from '#/db/records';

type Filing = Pick<Transaction, 'categoryId' | 'projectId'>;

/** A category or project that was deleted while a form was open is let go, as every saved record let it go. */
export async function liveFiling(db: Db, { categoryId, projectId }: Filing): Promise<Filing> {
  return {
    categoryId: categoryId && (await getRecord(db, 'categories', categoryId)) ? categoryId : null,
    projectId: projectId && (await getRecord(db, 'projects', projectId)) ? projectId : null,
  };
}

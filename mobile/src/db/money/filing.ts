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

/** For a copy of a record, or a repeat's next day: a closed project takes nothing new. */
export async function projectIfOpen(db: Db, id: string | null): Promise<string | null> {
  const project = id ? await getRecord(db, 'projects', id) : null;
  return project?.status === 'active' ? id : null;
}

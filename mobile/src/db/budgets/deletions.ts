import type { DeletionRules } from '#/db/deletions/rule';
import { keepPast, startAfresh } from './past';

export const budgetDeletions = {
  budgets: { shown: { name: 'row.name' }, deleting: keepPast, restored: startAfresh },
} satisfies DeletionRules;

import type { DeletionRules } from '#/db/deletions/rule';

export const budgetDeletions = { budgets: { shown: { name: 'row.name' } } } satisfies DeletionRules;

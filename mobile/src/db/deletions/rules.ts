import { budgetDeletions } from '#/db/budgets/deletions';
import { moneyDeletions } from '#/db/money/deletions';
import { projectDeletions } from '#/db/projects/deletions';
import type { RecordKind } from '#/db/records';
import { shopDeletions } from '#/db/shop/deletions';
import { stockDeletions } from '#/db/stock/deletions';
import type { DeletionRule } from './rule';

/** Every kind that a person can delete. Any other kind only ever goes along with one of these. */
export const DELETION_RULES = {
  ...moneyDeletions,
  ...shopDeletions,
  ...stockDeletions,
  ...projectDeletions,
  ...budgetDeletions,
};

export type DeletableKind = keyof typeof DELETION_RULES;

export const ruleOf = (kind: RecordKind): DeletionRule =>
  DELETION_RULES[kind as DeletableKind] ?? { shown: {} };

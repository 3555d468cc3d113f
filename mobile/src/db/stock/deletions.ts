import type { DeletionRules } from '#/db/deletions/rule';

export const stockDeletions = {
  products: { shown: { name: 'row.name' }, takes: [{ kind: 'stockMoves', field: 'productId' }] },
} satisfies DeletionRules;

import type { DeletionRules } from '#/db/deletions/rule';
import { settleAdded } from '#/db/money/links';

export const projectDeletions = {
  projects: {
    shown: { name: 'row.name' },
    frees: [
      { kind: 'transactions', field: 'projectId' },
      { kind: 'repeats', field: 'projectId' },
    ],
    restored: settleAdded('projectId'),
  },
} satisfies DeletionRules;

import type { DeletionRules } from '#/db/deletions/rule';

export const projectDeletions = {
  projects: {
    shown: { name: 'row.name' },
    frees: [
      { kind: 'transactions', field: 'projectId' },
      { kind: 'repeats', field: 'projectId' },
    ],
  },
} satisfies DeletionRules;

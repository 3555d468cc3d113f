import { z } from 'zod';
import { snapshotHeadSchema } from './api';

/** Goes up whenever a table or a field changes. Every later version reads the earlier ones. */
export const SCHEMA_VERSION = 2;

/** Nobody thinks of a category, a wallet or an entry's earlier wording as one of their records. */
export const UNCOUNTED_TABLES = [
  'settings',
  'categories',
  'wallets',
  'ledgerEdits',
  'productEdits',
  'budgetMonths',
  'counters',
  'cashReceipts',
];

/** A backup, once gzip is taken off. The records in `tables` are checked one by one, by their own schemas. */
export const snapshotSchema = z.strictObject({
  ...snapshotHeadSchema.shape,
  tables: z.record(z.string(), z.array(z.unknown())),
});
export type SnapshotHeader = z.infer<typeof snapshotHeadSchema>;

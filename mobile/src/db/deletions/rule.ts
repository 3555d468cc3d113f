import type { Category, Wallet } from '@ledger/shared';
import type { Db } from '#/db/book';
import type { WalletNamer } from '#/db/money/wallets';
import type { RecordKind } from '#/db/records';

/** The records of `kind` whose `field` holds the deleted record's id. */
export interface Link {
  kind: RecordKind;
  field: string;
}

/** What a person knows a record by. */
export interface Shown {
  name: string | null;
  preset: Category['preset'];
  wallet: Pick<Wallet, 'kind' | 'scope'> | null;
  amount: number | null;
  currency: string | null;
  quantity: number | null;
  date: string | null;
}

/** What was true at a deletion and must still be at its restore, by id. Never anything that was typed. */
export type Facts = Record<string, string>;

/** The names of a category and of a wallet, as the user sees them. */
export interface Namers {
  nameOf: (category: Pick<Category, 'name' | 'preset'>) => string;
  walletNameOf: WalletNamer;
}

export interface Restoring extends Namers {
  facts: Facts;
}

/** What deleting a kind of record means. A hook refuses by throwing, which takes back the whole write. */
export interface DeletionRule {
  /** SQL over the deleted `row` and its deletion's `facts`. */
  shown: Partial<Record<keyof Shown, string>>;
  /** What is deleted with it. With `key`, which is SQL over the record, `field` holds that in place of its id. */
  takes?: (Link & { key?: string })[];
  /** What stays, pointing to nothing or to `moveTo`. A restore takes back each row that `fits` its `owner`. */
  frees?: (Link & { fits?: string })[];
  /** Runs once the records are marked, before anything is taken or freed. */
  deleting?: (db: Db, ids: string[], moveTo: string | null) => Promise<Facts | void>;
  /** Runs once all of the deletion is gone. */
  deleted?: (db: Db, ids: string[]) => Promise<void>;
  /** Runs before the records are deleted for good. */
  erasing?: (db: Db, ids: string[]) => Promise<void>;
  /** Runs once all of the deletion is back. */
  restored?: (db: Db, ids: string[], restoring: Restoring) => Promise<void>;
}

export type DeletionRules = Partial<Record<RecordKind, DeletionRule>>;

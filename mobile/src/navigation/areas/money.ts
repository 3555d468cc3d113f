import type { Scope, TransactionType } from '@ledger/shared';
import type { Day } from '#/lib/time/days';
import type { Area } from '#/navigation/area';
import { CategoriesScreen } from '#/screens/money/categories/CategoriesScreen';
import { RefundFormScreen } from '#/screens/money/refunds/RefundForm';
import { DueScreen } from '#/screens/money/repeats/DueScreen';
import { RepeatFormScreen } from '#/screens/money/repeats/RepeatFormScreen';
import { RepeatPayScreen } from '#/screens/money/repeats/RepeatPayScreen';
import { RepeatsScreen } from '#/screens/money/repeats/RepeatsScreen';
import { TransactionFormScreen } from '#/screens/money/transactions/TransactionFormScreen';
import { CountScreen } from '#/screens/money/wallets/CountScreen';
import { WalletFormScreen } from '#/screens/money/wallets/WalletFormScreen';
import { WalletScreen } from '#/screens/money/wallets/WalletScreen';
import { WalletsScreen } from '#/screens/money/wallets/WalletsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Categories: undefined;
      /** With an `id` it edits; the others preset a new transaction. */
      TransactionForm:
        | {
            id?: string;
            type?: TransactionType;
            date?: Day;
            projectId?: string;
            currency?: string;
            opening?: boolean;
            walletId?: string;
            transfer?: boolean;
            toWalletId?: string;
          }
        | undefined;
      RefundForm: { expenseId: string };
      Repeats: undefined;
      Due: undefined;
      /** With an `id` it edits; a new one may be `like` a saved transaction. */
      RepeatForm: { id?: string; like?: string } | undefined;
      RepeatPay: { id: string };
      Wallets: undefined;
      Wallet: { id: string };
      /** With an `id` it edits; a new one is personal unless `scope` says otherwise. */
      WalletForm: { id?: string; scope?: Scope } | undefined;
      Count: { walletId: string };
    }
  }
}

export const money: Area = {
  pages: {
    Categories: () => CategoriesScreen,
    Repeats: () => RepeatsScreen,
    Due: () => DueScreen,
    Wallets: () => WalletsScreen,
    Wallet: () => WalletScreen,
  },
  forms: {
    TransactionForm: () => TransactionFormScreen,
    RefundForm: () => RefundFormScreen,
    RepeatForm: () => RepeatFormScreen,
    RepeatPay: () => RepeatPayScreen,
    WalletForm: () => WalletFormScreen,
    Count: () => CountScreen,
  },
};

import type { Day } from '#/lib/time/days';
import type { Area } from '#/navigation/area';
import { CategoriesScreen } from '#/screens/money/categories/CategoriesScreen';
import { TransactionFormScreen } from '#/screens/money/transactions/TransactionFormScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Categories: undefined;
      /** With an `id` it edits; the others preset a new transaction. */
      TransactionForm:
        { id?: string; date?: Day; projectId?: string; currency?: string; opening?: boolean } | undefined;
    }
  }
}

export const money: Area = {
  pages: {
    Categories: () => CategoriesScreen,
  },
  forms: { TransactionForm: () => TransactionFormScreen },
};

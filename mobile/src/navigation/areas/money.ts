import type { Day } from '#/lib/time/days';
import type { Area } from '#/navigation/area';
import { HomeScreen } from '#/screens/home/HomeScreen';
import { CategoriesScreen } from '#/screens/money/categories/CategoriesScreen';
import { TransactionFormScreen } from '#/screens/money/transactions/TransactionFormScreen';
import { BusinessFormScreen } from '#/screens/settings/BusinessFormScreen';
import { MoreScreen } from '#/screens/settings/MoreScreen';
import { SettingsScreen } from '#/screens/settings/SettingsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Home: undefined;
      More: undefined;
      Categories: undefined;
      Settings: undefined;
      BusinessForm: undefined;
      /** With an `id` it edits; the others preset a new transaction. */
      TransactionForm:
        { id?: string; date?: Day; projectId?: string; currency?: string; opening?: boolean } | undefined;
    }
  }
}

export const money: Area = {
  pages: {
    Home: () => HomeScreen,
    More: () => MoreScreen,
    Categories: () => CategoriesScreen,
    Settings: () => SettingsScreen,
  },
  forms: { TransactionForm: () => TransactionFormScreen, BusinessForm: () => BusinessFormScreen },
};

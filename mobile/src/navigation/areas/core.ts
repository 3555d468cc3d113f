import type { Day } from '../../lib/days';
import { CategoriesScreen } from '../../screens/categories/CategoriesScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { MoreScreen } from '../../screens/more/MoreScreen';
import { BusinessFormScreen } from '../../screens/settings/BusinessFormScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { TransactionFormScreen } from '../../screens/transactions/TransactionFormScreen';
import type { Area } from '../area';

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

export const core: Area = {
  pages: {
    Home: () => HomeScreen,
    More: () => MoreScreen,
    Categories: () => CategoriesScreen,
    Settings: () => SettingsScreen,
  },
  forms: { TransactionForm: () => TransactionFormScreen, BusinessForm: () => BusinessFormScreen },
};

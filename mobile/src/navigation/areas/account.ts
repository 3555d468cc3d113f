import { AccountScreen } from '../../screens/account/AccountScreen';
import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Account: undefined;
    }
  }
}

export const account: Area = { pages: { Account: () => AccountScreen } };

import type { Area } from '#/navigation/area';
import { AccountScreen } from '#/screens/backup/AccountScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Account: undefined;
    }
  }
}

export const backup: Area = { pages: { Account: () => AccountScreen } };

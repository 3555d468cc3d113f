import type { Area } from '#/navigation/area';
import { BusinessFormScreen } from '#/screens/settings/BusinessFormScreen';
import { MoreScreen } from '#/screens/settings/MoreScreen';
import { SettingsScreen } from '#/screens/settings/SettingsScreen';
import { RecentlyDeletedScreen } from '#/screens/settings/deleted/RecentlyDeletedScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      More: undefined;
      Settings: undefined;
      RecentlyDeleted: undefined;
      BusinessForm: undefined;
    }
  }
}

export const settings: Area = {
  pages: {
    More: () => MoreScreen,
    Settings: () => SettingsScreen,
    RecentlyDeleted: () => RecentlyDeletedScreen,
  },
  forms: { BusinessForm: () => BusinessFormScreen },
};

import type { Area } from '#/navigation/area';
import { BusinessFormScreen } from '#/screens/settings/BusinessFormScreen';
import { MoreScreen } from '#/screens/settings/MoreScreen';
import { SettingsScreen } from '#/screens/settings/SettingsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      More: undefined;
      Settings: undefined;
      BusinessForm: undefined;
    }
  }
}

export const settings: Area = {
  pages: { More: () => MoreScreen, Settings: () => SettingsScreen },
  forms: { BusinessForm: () => BusinessFormScreen },
};

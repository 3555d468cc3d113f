import type { Area } from '#/navigation/area';
import { HomeScreen } from '#/screens/home/HomeScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Home: undefined;
    }
  }
}

export const home: Area = { pages: { Home: () => HomeScreen } };

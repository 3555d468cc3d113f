import type { Scope } from '#/lib/history/filter';
import type { Area } from '#/navigation/area';
import { HistoryScreen } from '#/screens/history/HistoryScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      History: { scope?: Scope } | undefined;
    }
  }
}

export const history: Area = { pages: { History: () => HistoryScreen } };

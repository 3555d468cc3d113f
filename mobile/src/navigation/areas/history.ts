import type { HistoryStart } from '#/lib/history/view';
import type { Area } from '#/navigation/area';
import { HistoryScreen } from '#/screens/history/HistoryScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      History: HistoryStart | undefined;
    }
  }
}

export const history: Area = { pages: { History: () => HistoryScreen } };

import type { BookName } from '#/lib/history/filter';
import type { Area } from '#/navigation/area';
import { HistoryScreen } from '#/screens/history/HistoryScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      History: { book?: BookName } | undefined;
    }
  }
}

export const history: Area = { pages: { History: () => HistoryScreen } };

import type { BookName } from '../../lib/history/filter';
import { HistoryScreen } from '../../screens/history/HistoryScreen';
import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      History: { book?: BookName } | undefined;
    }
  }
}

export const history: Area = { pages: { History: () => HistoryScreen } };

import type { Scope } from '#/lib/history/filter';
import type { HistoryStart } from '#/lib/history/view';
import type { Area } from '#/navigation/area';
import { HistoryScreen } from '#/screens/history/HistoryScreen';
import { MonthTableScreen } from '#/screens/history/trends/MonthTableScreen';
import { TrendsScreen } from '#/screens/history/trends/TrendsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      History: HistoryStart | undefined;
      Trends: { scope?: Scope } | undefined;
      MonthTable: { scope: Scope };
    }
  }
}

export const history: Area = {
  pages: { History: () => HistoryScreen, Trends: () => TrendsScreen, MonthTable: () => MonthTableScreen },
};

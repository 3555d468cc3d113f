import type { BookName, HistoryFilter } from '../../lib/history/filter';
import { ExportScreen } from '../../screens/transfer/ExportScreen';
import { ImportScreen } from '../../screens/transfer/ImportScreen';
import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Import: undefined;
      /** With a book and a filter, it exports only those rows. */
      Export: { book: BookName; filter: HistoryFilter } | undefined;
    }
  }
}

export const transfer: Area = { pages: { Import: () => ImportScreen, Export: () => ExportScreen } };

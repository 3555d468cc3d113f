import type { Scope, HistoryFilter } from '#/lib/history/filter';
import type { Area } from '#/navigation/area';
import { ExportScreen } from '#/screens/files/ExportScreen';
import { ImportScreen } from '#/screens/files/ImportScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Import: undefined;
      /** With a book and a filter, it exports only those rows. */
      Export: { scope: Scope; filter: HistoryFilter } | undefined;
    }
  }
}

export const files: Area = { pages: { Import: () => ImportScreen, Export: () => ExportScreen } };

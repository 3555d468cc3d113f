import { LedgerScreen } from '../../screens/ledger/LedgerScreen';
import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Ledger: undefined;
    }
  }
}

export const ledger: Area = { pages: { Ledger: () => LedgerScreen } };

import { StockScreen } from '../../screens/stock/StockScreen';
import type { Area } from '../area';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Stock: undefined;
    }
  }
}

export const stock: Area = { pages: { Stock: () => StockScreen } };

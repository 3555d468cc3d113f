import type { Area } from '#/navigation/area';
import { AdjustStockScreen } from '#/screens/stock/AdjustStockScreen';
import { ProductDetailScreen } from '#/screens/stock/ProductDetailScreen';
import { ProductFormScreen } from '#/screens/stock/ProductFormScreen';
import { StockScreen } from '#/screens/stock/StockScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Stock: undefined;
      ProductDetail: { id: string };
      ProductForm: { id: string } | undefined;
      AdjustStock: { id: string; moveId?: string };
    }
  }
}

export const stock: Area = {
  pages: { Stock: () => StockScreen, ProductDetail: () => ProductDetailScreen },
  forms: { ProductForm: () => ProductFormScreen, AdjustStock: () => AdjustStockScreen },
};

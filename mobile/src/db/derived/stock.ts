import { LIVE, type Derived } from './declaration';

export const stock: Derived = {
  indexes: { stock_moves_by_product: 'stock_moves (productId, date, seq)' },
  totals: [
    {
      table: 'stock_totals',
      source: 'stock_moves',
      where: LIVE,
      keys: { productId: 'row.productId' },
      sums: { moved: 'row.delta' },
    },
  ],
};

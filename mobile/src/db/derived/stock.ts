import { LIVE, type Derived } from './declaration';

export const stock: Derived = {
  indexes: {
    stock_moves_by_product: 'stock_moves (productId, date, seq)',
    product_edits_by_product: 'product_edits (productId, changedOn)',
  },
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

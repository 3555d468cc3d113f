import { LIVE, type Derived } from './declaration';
import { stockValues } from './stockValues';

export const stock: Derived = {
  indexes: {
    stock_moves_by_product: 'stock_moves (productId, deleted, date, seq, delta)',
    stock_moves_by_entry: 'stock_moves (entryId) WHERE entryId IS NOT NULL',
    stock_moves_by_transaction: 'stock_moves (transactionId) WHERE transactionId IS NOT NULL',
    stock_arrivals: 'stock_moves (productId, date, seq, delta, party, price) WHERE deleted = 0 AND delta > 0',
    stock_purchases: `stock_moves (productId, date, seq, price)
      WHERE deleted = 0 AND delta > 0 AND party = 'supplier'`,
    stock_purchase_owners: `stock_moves (seq, entryId, transactionId, party) WHERE party = 'supplier'`,
    ledger_discounts: `ledger_entries (saleId, amount) WHERE mark = 'discount' AND deleted = 0`,
    cash_receipts_by_transaction: 'cash_receipts (transactionId)',
    products_by_name: 'products (fold)',
    product_edits_by_product: 'product_edits (productId, changedOn)',
  },
  replayed: [stockValues],
  totals: [
    {
      table: 'stock_totals',
      source: 'stock_moves',
      where: `${LIVE} AND row.productId IS NOT NULL`,
      keys: { productId: 'row.productId' },
      sums: { moved: 'row.delta' },
    },
  ],
};

import type { Product } from '@ledger/shared';

type Level = Pick<Product, 'lowStockAt' | 'archived'> & { inStock: number };

export const isLow = ({ inStock, lowStockAt, archived }: Level): boolean =>
  !archived && lowStockAt !== null && inStock <= lowStockAt;

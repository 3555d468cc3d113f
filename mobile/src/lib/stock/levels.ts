export const isLow = ({ inStock, lowStockAt }: { inStock: number; lowStockAt: number | null }): boolean =>
  lowStockAt !== null && inStock <= lowStockAt;

import { stockDuring } from '#/db/stock/past';
import { isLow } from '#/lib/stock/levels';
import { caption, checkLength, currencySubject, strong, typed, type ReportReader } from './report';

/** Each product as it stood at the period's end, with what came and went during it. */
export const stockReport: ReportReader = async (db, scope) => {
  const { locale, period, currency } = scope;
  const { t, money, quantity } = locale;
  const products = await stockDuring(db, period, currency);
  checkLength(products.length);
  products.sort((a, b) => locale.compare(a.name, b.name));
  return {
    subject: currencySubject(scope),
    columns: [
      { title: t('common.name'), kind: 'text' },
      { title: t('stock.price'), kind: 'figure' },
      { title: t('stock.opening'), kind: 'figure' },
      { title: t('stock.added'), kind: 'figure' },
      { title: t('stock.removed'), kind: 'figure' },
      { title: t('stock.closing'), kind: 'figure' },
      { title: t('stock.unit'), kind: 'word' },
    ],
    rows: products.map((product) => () => [
      [typed(product.name), typed(product.sku, 'caption')],
      [product.price !== null && money(product.price, currency)],
      [quantity(product.opening)],
      [quantity(product.added)],
      [quantity(product.removed)],
      [strong(quantity(product.inStock)), isLow(product) && caption(t('stock.low'), 'loss')],
      [typed(product.unit)],
    ]),
    totals: [],
    empty: products.length === 0,
  };
};

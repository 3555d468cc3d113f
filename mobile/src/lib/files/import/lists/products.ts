import { MAX_LENGTH, MAX_QUANTITY, type Product } from '@ledger/shared';
import type { CsvRow } from '#/lib/files/csv/read';
import type { Progress } from '#/lib/progress';
import { cellReaders } from '#/lib/files/import/cells';
import type { Field } from '#/lib/files/import/fields';
import { isBlank, readNumber } from '#/lib/files/import/money';
import { readRows, rejectCell, strayItems, type Item, type Source } from '#/lib/files/import/rows';
import { askAboutUnused } from '#/lib/files/import/unused';
import { leaveOutTotals, nameIn } from './names';

export type ImportedProduct = Pick<
  Product,
  'name' | 'sku' | 'unit' | 'price' | 'cost' | 'currency' | 'quantity' | 'lowStockAt'
>;

/** "50 kg" */
const WITH_UNIT = /^(.*\p{Nd}) ?([\p{L}\p{M}.]+)$/u;

export async function readProducts(source: Source, progress: Progress) {
  const cells = await cellReaders(source, progress);

  function quantityIn(row: CsvRow, field: Field): { quantity: number | null; unit: string } {
    const text = cells.cell(row, field);
    if (isBlank(text)) return { quantity: null, unit: '' };
    const [, figure = text, unit = ''] = WITH_UNIT.exec(text.slice(0, MAX_LENGTH.code)) ?? [];
    const read = readNumber(figure, cells.decimal, 3);
    if (!read || read.value < 0 || read.value > MAX_QUANTITY) return rejectCell(field, text);
    if (read.lost) cells.changed.rounded.add(row.line);
    return { quantity: read.value, unit };
  }

  function priceIn(row: CsvRow, field: Field) {
    const read = cells.money(row, field);
    return read.amount < 0 ? rejectCell(field, cells.cell(row, field)) : read;
  }

  function read(row: CsvRow): Item<ImportedProduct> {
    const name = nameIn(row, cells);
    const [price, cost] = [priceIn(row, 'price'), priceIn(row, 'cost')];
    const { quantity, unit } = quantityIn(row, 'quantity');
    const draft = {
      name,
      sku: cells.name(row, 'sku', MAX_LENGTH.code).replace(/^'/, '') || null,
      unit: cells.name(row, 'unit', MAX_LENGTH.code) || unit,
      price: price.amount || null,
      cost: cost.amount || null,
      currency: (price.amount ? price : cost).currency,
      quantity: quantity ?? 0,
      lowStockAt: quantityIn(row, 'lowStockAt').quantity,
    };
    return {
      id: row.line,
      row,
      draft,
      cause: cells.changed.thirdDecimal.has(row.line) ? { key: 'amount.twoDecimals' } : undefined,
    };
  }

  const items: Item<ImportedProduct>[] = await readRows(source.table, read, progress);
  askAboutUnused(source);
  leaveOutTotals(items, source, ({ quantity }) => quantity);
  return { items: [...strayItems(source.table.above), ...items], changed: cells.changed };
}

import { describe, expect, test } from 'vitest';
import { undoImport } from '#/db/files/imports';
import { listCustomers } from '#/db/shop/customers';
import { products } from '#/db/schema/stock';
import { listProducts } from '#/db/stock/products';
import { importCsv, previewCsv } from '#testing/csv';
import { startedBook } from '#testing/sqlite';

describe('a list of parties', () => {
  const kind = 'customers';
  const asked = async (content) => (await previewCsv(await startedBook(), content, { kind })).question;
  async function imported(content, options) {
    const book = await startedBook();
    await importCsv(book, content, { kind, ...options });
    const dues = async (party) =>
      (await book.read(listCustomers, party)).map(({ name, balance }) => `${name} ${balance / 100}`);
    return { customers: await dues('customer'), suppliers: await dues('supplier') };
  }

  test('gives customers and suppliers, and never nets the two', async () => {
    expect(await imported('Party,Receivable,Payable\nAna,45.50,0\nMill,0,300\nDairy,10,25')).toEqual({
      customers: ['Ana 45.5', 'Dairy 10'],
      suppliers: ['Dairy 25', 'Mill 300'],
    });
  });

  test('asks who owes whom when a supplier has a single figure', async () => {
    const content = 'Name,Type,Balance\nAna,Customer,45\nMill,Vendor,-300';
    expect(await asked(content)).toMatchObject({ about: 'debt', example: { text: 'Mill' }, moneyIn: -1 });
    expect(await imported(content, { direction: 1 })).toEqual({
      customers: ['Ana 45'],
      suppliers: ['Mill 300'],
    });
  });

  test('asks about a column of amounts, so that no due comes out zero unseen', async () => {
    expect(await asked('Name,Phone,Khata\nAna,,45.50\nBo,,20')).toMatchObject({ about: 'column', column: 2 });
  });

  test('keeps a name that is also a word for a total, and a customer whose phone is no number', async () => {
    const { customers } = await imported('Name,Phone,Due\nSuma,,70\nKiosk,none yet,15\nTotal,,85');
    expect(customers).toEqual(['Kiosk 15', 'Suma 70']);
  });
});

test('products come with price, cost and quantity, once, and go again on undo', async () => {
  const book = await startedBook();
  const content =
    'Item;Code;Sale price;Purchase price;Qty\nLentils;L-1;1,20;0,95;12,5 kg\nSoap;;2;;\nSalt;;1;;-4';
  const { items } = await importCsv(book, content, { kind: 'products' });
  expect(items[2].cause).toMatchObject({ key: 'import.unreadable', field: 'quantity' });
  expect(await book.read((db) => db.select().from(products))).toMatchObject([
    { name: 'Lentils', sku: 'L-1', unit: 'kg', price: 120, cost: 95, quantity: 12500 },
    { name: 'Soap', sku: null, price: 200, cost: null, quantity: 0 },
  ]);
  expect((await previewCsv(book, content, { kind: 'products' })).preview.repeats).toBe(2);
  await book.write(undoImport);
  expect(await book.read(listProducts)).toEqual([]);
});

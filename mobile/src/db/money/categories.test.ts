import { expect, test } from 'vitest';
import { deleteRecords } from '#/db/deletions/delete';
import { wrongTotals } from '#/db/derived';
import { addRecord, getRecord, setDeleted } from '#/db/records';
import { transactionDraft } from '#testing/drafts';
import { startedBook } from '#testing/sqlite';
import { lookOf } from '#/lib/money/categoryLook';
import { favouriteCategories, listCategories, saveCategory } from './categories';

const storedName = ({ name }) => name;

test('a name is taken within its kind, in any letter case, but free in the other kind', async () => {
  const book = await startedBook();
  await book.write(saveCategory, { kind: 'expense', name: 'Чай' }, storedName);
  await expect(book.write(saveCategory, { kind: 'expense', name: 'ЧАЙ' }, storedName)).rejects.toThrow(
    'category.duplicate',
  );
  await expect(book.write(saveCategory, { kind: 'income', name: 'Чай' }, storedName)).resolves.toBeTruthy();
});

test('saving a starting category under its own name keeps it following the language', async () => {
  const book = await startedBook();
  const [food] = await book.read(listCategories);
  await book.write(saveCategory, { id: food.id, kind: 'expense', name: 'Comida' }, ({ preset }) =>
    preset === 'food' ? 'Comida' : preset,
  );
  expect((await book.read(getRecord, 'categories', food.id)).preset).toBe('food');
});

test('a starting category keeps its picture when renamed, and its translated name when given another', async () => {
  const book = await startedBook();
  const [food, transport] = await book.read(listCategories);
  const look = { icon: 'fuel', color: 'red' };
  await book.write(saveCategory, { ...food, name: 'Meals' }, storedName);
  await book.write(saveCategory, { ...transport, look }, storedName);
  const [meals, changed] = await book.read(listCategories);
  expect([meals.preset, lookOf(meals)]).toEqual([null, { icon: 'food', color: 'orange' }]);
  expect([changed.name, changed.preset, lookOf(changed)]).toEqual(['transport', 'transport', look]);
});

test('the most used categories come first', async () => {
  const book = await startedBook();
  const [food, , rent] = await book.read(listCategories);
  await book.write(addRecord, 'transactions', transactionDraft({ categoryId: rent.id }));
  expect((await book.read(favouriteCategories, '2026-04')).expense.slice(0, 2)).toEqual([rent.id, food.id]);
});

test('a transaction whose category was deleted meanwhile comes back uncategorized on Undo', async () => {
  const book = await startedBook();
  const [food] = await book.read(listCategories);
  const id = await book.write(addRecord, 'transactions', transactionDraft({ categoryId: food.id }));
  await book.write(setDeleted, 'transactions', [id], true);
  await book.write(deleteRecords, 'categories', [food.id]);
  await book.write(setDeleted, 'transactions', [id], false);
  expect((await book.read(getRecord, 'transactions', id)).categoryId).toBeNull();
  expect(await book.read(wrongTotals)).toEqual([]);
});

import { expect, test } from 'vitest';
import { customerWith, payment, sale } from '#testing/shop';
import { startedBook } from '#testing/sqlite';
import { pageCustomers, recentCustomers } from './customerList';
import { setArchived } from './customers';

async function names(book, query) {
  const found = [];
  let cursor = null;
  do {
    const page = await book.read(pageCustomers, { today: '2026-06-30', ...query }, cursor);
    found.push(...page.rows.map(({ name }) => name));
    cursor = page.next;
  } while (cursor);
  return found;
}

test.each([
  ['রহি', 'BD', ['রহিম']],
  ['احمد', 'BD', ['أحمد']],
  ['STORE jose', 'BD', ['José’s store']],
  ['01700', 'BD', ['রহিম']],
  ['০১৭০০', 'US', ['রহিম']],
  ['017', null, ['রহিম']],
  ['+880 18', 'US', ['أحمد']],
  ['88018', 'BD', ['أحمد']],
  ['00880 1817-11', 'BD', ['أحمد']],
  ['555 01', 'BD', ['José’s store']],
  ['%', 'BD', []],
])('searching %s in %s finds %j', async (search, country, found) => {
  const book = await startedBook();
  await customerWith(book, { name: 'রহিম', phone: '+880 1700-000000' });
  await customerWith(book, { name: 'أحمد', phone: '01817 111111' });
  await customerWith(book, { name: 'José’s store', phone: '(202) 555-0100' });
  expect(await names(book, { search, country })).toEqual(found);
});

async function shop() {
  const book = await startedBook();
  await customerWith(book, { name: 'Old' }, sale(100, '2026-01-01'));
  await customerWith(book, { name: 'Big' }, sale(50, '2025-01-01'), payment(50, '2025-02-01'), sale(900));
  await customerWith(book, { name: 'Ahead' }, payment(30));
  await customerWith(book, { name: 'New' });
  const { id } = await customerWith(book, { name: 'Gone' }, sale(5), payment(5));
  await book.write(setArchived, id, true);
  return book;
}

test.each([
  [{}, ['Big', 'Old', 'New', 'Ahead']],
  [{ sort: 'name' }, ['Ahead', 'Big', 'New', 'Old']],
  [{ sort: 'activity' }, ['Ahead', 'Big', 'Old', 'New']],
  [{ sort: 'oldest' }, ['Old', 'Big', 'Ahead', 'New']],
  [{ filter: 'owing' }, ['Big', 'Old']],
  [{ filter: 'overdue' }, ['Old']],
  [{ filter: 'advance' }, ['Ahead']],
  [{ filter: 'settled' }, ['New']],
  [{ filter: 'archived' }, ['Gone']],
  [{ search: 'gone' }, ['Gone']],
])('the list for %j is %j', async (query, listed) => {
  expect(await names(await shop(), query)).toEqual(listed);
});

test.each([
  ['tr', ['Cem', 'Cuma', 'Çağla', 'Işık', 'İpek', 'Orhan', 'Ömer']],
  ['es', ['Nuria', 'Ñaupa', 'Óscar', 'Pablo']],
  ['ur', ['بلال', 'پرویز', 'تنویر', 'چاند', 'حامد', 'گل', 'لیاقت']],
])('in %s, names follow that alphabet', async (language, listed) => {
  const book = await startedBook();
  for (const name of [...listed].reverse()) await customerWith(book, { name });
  expect(await names(book, { sort: 'name', language })).toEqual(listed);
});

test('the order by name holds across pages where the alphabet differs from the folded one', async () => {
  const book = await startedBook();
  const listed = ['Cuma', 'Çağla'].flatMap((name) =>
    Array.from({ length: 35 }, (_, index) => `${name} ${10 + index}`),
  );
  for (const name of listed) await customerWith(book, { name });
  expect(await names(book, { sort: 'name', language: 'tr' })).toEqual(listed);
});

test('recent customers are those last written for, without the archived', async () => {
  const recent = await (await shop()).read(recentCustomers);
  expect(recent.map(({ name }) => name)).toEqual(['Ahead', 'Big', 'Old']);
});

test('paging lists everyone once in each order, and never ranks one currency against another', async () => {
  const book = await startedBook();
  for (let index = 0; index < 100; index++) {
    const currency = index < 60 ? 'USD' : 'BDT';
    await customerWith(book, { name: `${currency} ${index % 7}`, currency }, sale(1 + (index % 7)));
  }
  const byDue = await names(book, {});
  expect(byDue).toEqual([...byDue].sort().reverse());
  for (const sort of ['due', 'name', 'activity', 'oldest']) {
    const listed = await names(book, { sort });
    expect(listed).toHaveLength(100);
    expect(listed.sort().reverse()).toEqual(byDue);
  }
});

import { expect, test } from 'vitest';
import { deleteRecords } from '#/db/deletions/delete';
import { visible } from '#testing/locales';
import { ENTRIES } from '#testing/reports';
import { customerWith, payment, sale } from '#testing/shop';
import { startedBook, TEST_SETTINGS } from '#testing/sqlite';
import { draftMessage } from './messageText';

const SHOP = {
  ...TEST_SETTINGS,
  dateFormat: 'yyyy-MM-dd',
  businessName: 'Corner Grocery',
  businessPhone: '01700 000000',
};

async function setUp(details, entries, settings = {}) {
  const book = await startedBook();
  const { id, entryIds } = await customerWith(book, details, ...entries);
  const draft = (ids?) =>
    book.read(draftMessage, { ...SHOP, ...settings }, { customerId: id, entryIds: ids }, '2026-06-30');
  return { book, entryIds, draft, reminder: (await draft()).text };
}

test('a reminder gives the due, what is overdue, the last payment and the shop', async () => {
  expect((await setUp({ name: '<b>A & "B"</b>/..' }, ENTRIES)).reminder.split('\n')).toEqual([
    'Hello <b>A & "B"</b>/..,',
    'Your balance due is $250.00.',
    'Overdue: $150.00',
    'Last payment: $550.00 on 2026-06-01',
    'Please pay as soon as you can.',
    'Thank you.',
    'Corner Grocery',
    '01700 000000',
  ]);
});

test('a customer who owes nothing is not asked to pay', async () => {
  const settled = await setUp({}, [sale(5_00), payment(5_00)]);
  const inAdvance = await setUp({}, [payment(5_00)]);
  expect(settled.reminder).toContain('Your account is settled.');
  expect(inAdvance.reminder).toContain('You have paid $5.00 in advance.');
  expect(settled.reminder + inAdvance.reminder).not.toContain('Please pay');
});

test('it is in the customer’s language, with a shop number that can be tapped', async () => {
  const { reminder } = await setUp({ language: 'bn', currency: 'BDT' }, ENTRIES, { country: 'BD' });
  expect(visible(reminder)).toMatch(/আপনার মোট বাকি ২৫০\.০০ ?৳.* 01700 000000$/);
});

test('an English reminder keeps to the plain characters of a cheap SMS', async () => {
  const { reminder } = await setUp({ currency: 'KES' }, ENTRIES, { country: 'KE', dateFormat: 'language' });
  expect(reminder).toMatch(/^[ -~\n]+$/);
});

test('a receipt lists what was bought and paid, and the balance', async () => {
  const bought = { ...sale(500_00), description: 'Rice', promisedDate: '2026-07-10' };
  const { draft, entryIds } = await setUp({}, [sale(50_00, '2026-01-01'), bought, payment(200_00)]);
  expect((await draft(entryIds.slice(1))).text.split('\n').slice(1, -3)).toEqual([
    'Credit sale: $500.00 on 2026-06-30',
    'Rice',
    'To be paid by 2026-07-10',
    'Payment received: $200.00 on 2026-06-30',
    'Your balance due is $350.00.',
  ]);
});

test('there is no receipt for a deleted entry, or for another customer’s', async () => {
  const { book, draft, entryIds } = await setUp({}, [sale(5_00)]);
  const other = await customerWith(book, {}, sale(9_00));
  await book.write(deleteRecords, 'ledgerEntries', entryIds);
  expect([await draft(entryIds), await draft(other.entryIds)]).toEqual([null, null]);
});

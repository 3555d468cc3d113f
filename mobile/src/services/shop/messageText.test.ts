import { expect, test } from 'vitest';
import { deleteRecords } from '#/db/deletions/delete';
import { loadLocale } from '#/i18n';
import { LANGUAGES } from '#/i18n/languages';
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
  const draft = (entryId?) =>
    book.read(draftMessage, { ...SHOP, ...settings }, { customerId: id, entryId }, '2026-06-30');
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
  expect(inAdvance.reminder).toContain('You have $5.00 in advance with us.');
  expect(settled.reminder + inAdvance.reminder).not.toContain('Please pay');
});

test('it is in the customer’s language, with a shop number that can be tapped', async () => {
  const { reminder } = await setUp({ language: 'bn', currency: 'BDT' }, ENTRIES, { country: 'BD' });
  expect(visible(reminder)).toMatch(/আপনার মোট বাকি ২৫০ ?৳.* 01700 000000$/);
});

test.each(LANGUAGES)('a reminder in $code has its greeting, figures and date', async ({ code }) => {
  const { t, money, day } = await loadLocale({ ...SHOP, language: code, digits: null });
  const { reminder } = await setUp({ name: 'Asha', language: code }, ENTRIES, { digits: null });
  const parts = [money(250_00, 'USD'), money(150_00, 'USD'), day('2026-06-01'), SHOP.businessPhone];
  for (const part of [t('messages.greeting', { name: 'Asha' }), ...parts])
    expect(visible(reminder)).toContain(visible(part));
  expect(reminder).not.toMatch(/[{}]|messages\./);
});

test('an English reminder keeps to the plain characters of a cheap SMS', async () => {
  const { reminder } = await setUp({ currency: 'KES' }, ENTRIES, { country: 'KE', dateFormat: 'language' });
  expect(reminder).toMatch(/^[ -~\n]+$/);
});

test('a bill has its number, what was bought and paid, the due before and after, and how to pay', async () => {
  const bought = {
    ...sale(500_00),
    description: 'Rice',
    promisedDate: '2026-07-10',
    paidNow: { amount: 200_00 },
  };
  const { draft, entryIds } = await setUp({}, [sale(50_00, '2026-01-01'), bought], {
    howToPay: 'Wallet 0170',
  });
  expect((await draft(entryIds[1])).text.split('\n').slice(1, -3)).toEqual([
    'Bill no. 2',
    '2026-06-30',
    'Rice',
    'Balance before: $50.00 due',
    'Credit sale: $500.00',
    'Payment received: $200.00',
    'Your balance due is $350.00.',
    'To be paid by 2026-07-10',
    'How to pay: Wallet 0170',
  ]);
});

test('an old receipt gives the due of its day, and then today’s', async () => {
  const { draft, entryIds } = await setUp({}, ENTRIES);
  expect((await draft(entryIds[3])).text.split('\n').slice(1, -3)).toEqual([
    'Receipt no. 4',
    '2026-06-01',
    'Balance before: $700.00 due',
    'Payment received: $550.00',
    'Balance after: $150.00 due',
    'Your balance due is $250.00.',
  ]);
});

test('a reminder knows nothing of a payment dated next month', async () => {
  const { reminder } = await setUp({}, [sale(500_00, '2026-03-01'), payment(500_00, '2026-07-15')]);
  expect(reminder).toContain('Your balance due is $500.00.\nOverdue: $500.00\nPlease pay');
});

test('how to pay is told only to someone who owes', async () => {
  const told = async (...entries) =>
    (await setUp({}, entries, { howToPay: 'Wallet' })).reminder.includes('How to pay: Wallet');
  expect([await told(sale(5_00)), await told(sale(5_00), payment(5_00))]).toEqual([true, false]);
});

test('there is no receipt for a deleted entry, or for another customer’s', async () => {
  const { book, draft, entryIds } = await setUp({}, [sale(5_00)]);
  const other = await customerWith(book, {}, sale(9_00));
  await book.write(deleteRecords, 'ledgerEntries', entryIds);
  expect([await draft(entryIds[0]), await draft(other.entryIds[0])]).toEqual([null, null]);
});

test('every line of an Arabic bill reads from the right in a chat', async () => {
  const { draft, entryIds } = await setUp({ language: 'ar' }, [sale(50_00)], { howToPay: 'Wallet 0170' });
  const figures = (await draft(entryIds[0])).text.split('\n').filter((line) => line.includes('\u2069: '));
  expect(figures.map((line) => line[0])).toEqual(['\u200f', '\u200f', '\u200f']);
});

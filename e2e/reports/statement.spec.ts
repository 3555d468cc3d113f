import { MAX_AMOUNT, type Settings } from '@ledger/shared';
import { addRecord, type Draft } from '#/db/records';
import { shiftDay } from '#/lib/time/days';
import { customerDraft, entryDraft } from '#testing/drafts';
import { payment, sale } from '#testing/shop';
import { seededRandom } from '../../scripts/random';
import { expect, test, type App } from '../app';
import { sharePdf } from './pdf';

const SHOP = {
  businessName: 'Corner Grocery',
  businessPhone: '+1 202 555 0199',
  businessAddress: '12 Market Road',
};
const ENTRIES = [
  { ...sale(500_00, '2026-03-01'), description: 'Rice' },
  sale(200_00, '2026-05-15'),
  { ...sale(100_00, '2026-06-20'), description: 'Oil' },
  payment(550_00, '2026-06-01'),
];

async function openCustomer(
  app: App,
  details: Partial<Draft<'customers'>>,
  entries: Partial<Draft<'ledgerEntries'>>[],
  settings: Partial<Settings> = {},
) {
  const customer = customerDraft(details);
  await app.page.clock.setFixedTime('2026-06-30T12:00:00');
  await app.start({ ...SHOP, ...settings }, async (db) => {
    const id = await addRecord(db, 'customers', customer);
    for (const entry of entries) await addRecord(db, 'ledgerEntries', entryDraft(id, entry));
  });
  await app.go('ledger');
  await app.row(customer.name).last().click();
}

const preview = (app: App) => app.page.getByTitle(app.t('reports.preview')).contentFrame();

test('acceptance check 9: a statement lists the entries with a running balance', async ({ app }) => {
  await openCustomer(app, { phone: '202 555 0100' }, ENTRIES);
  await app.tap('ledger.statement');
  await expect(preview(app).locator('tbody td:last-child')).toHaveText([
    '$0.00',
    '$500.00due',
    '$700.00due',
    '$150.00due',
    '$250.00due',
    '',
    '$250.00due',
  ]);

  const { pages, fonts } = await sharePdf(app);
  expect(pages).toHaveLength(1);
  expect(fonts).toEqual(['Geist']);
  for (const text of [
    ...Object.values(SHOP),
    'Customer A',
    '$250.00 due',
    'Overdue: $150.00',
    'Page 1 of 1',
  ]) {
    expect(pages[0]).toContain(text);
  }
  expect(pages[0]).toContain(
    [
      'Brought forward $0.00',
      `${app.locale.day('2026-03-01')} Rice $500.00 $500.00\ndue`,
      `${app.locale.day('2026-05-15')} Credit sale $200.00 $700.00\ndue`,
      `${app.locale.day('2026-06-01')} Payment received $550.00 $150.00\ndue`,
      `${app.locale.day('2026-06-20')} Oil $100.00 $250.00\ndue`,
      'Total $800.00 $550.00',
      'Closing balance $250.00\ndue',
    ].join('\n'),
  );
});

test('a name and a note that look like HTML are printed as typed', async ({ app }) => {
  const name = '<b>A & "B"</b>/..';
  await openCustomer(app, { name }, [{ description: '</td><img src=x> &amp;' }]);
  await app.tap('ledger.statement');
  const [page] = (await sharePdf(app)).pages;
  expect(page).toContain(name);
  expect(page).toContain('</td><img src=x> &amp;');
});

test('an English app prints a Bengali customer’s statement in Bengali, in its own fonts', async ({ app }) => {
  const entries = [
    { ...sale(1_200_00, '2026-02-01'), mark: 'opening' as const },
    { ...sale(2_450_50, '2026-06-02'), description: 'চাল, ডাল ও সর্ষের তেল', promisedDate: '2026-07-10' },
    payment(4_000_00, '2026-06-12'),
    { ...payment(50_00, '2026-06-12'), mark: 'discount' as const, description: 'ঈদের ছাড়' },
  ];
  const shop = { businessName: 'মুদির দোকান', country: 'BD', defaultCurrency: 'BDT' };
  await openCustomer(app, { name: 'লক্ষ্মী', currency: 'BDT', language: 'bn' }, entries, shop);
  await app.tap('ledger.statement');
  await expect(preview(app).locator('header')).toContainText('লক্ষ্মী');
  const { pages, fonts } = await sharePdf(app);
  expect(fonts).toEqual(['Geist', 'NotoSansBengali']);
  expect(pages[0]).toMatch(/৩,৬৫০\.৫০ ?৳/);
});

test('an Arabic statement of 60 entries has its header and right-to-left columns on every page', async ({
  app,
}) => {
  const entries = Array.from({ length: 60 }, (_item, index) => ({
    ...(index % 3 === 2 ? payment : sale)(111_11, shiftDay('2026-04-01', index)),
    description: index % 5 ? 'أرز وسكر' : 'Tea (2 kg)',
  }));
  const settings = {
    language: 'ar',
    country: 'EG',
    defaultCurrency: 'EGP',
    digits: 'latin',
    dateFormat: 'yyyy-MM-dd',
  } as const;
  await openCustomer(app, { name: 'أحمد', currency: 'EGP', phone: '+20 100 000 0000' }, entries, settings);
  await app.tap('ledger.statement');
  const { pages, words, fonts } = await sharePdf(app);

  expect(fonts).toEqual(['Geist', 'NotoSansArabic']);
  expect(pages.length).toBeGreaterThan(2);
  expect(pages.join().match(/2026-0[45]-\d\d/g)).toHaveLength(60);
  expect(pages.join()).not.toMatch(/[٠-٩]/);
  for (const [index, page] of words.entries()) {
    const leftOf = (pattern: RegExp) => page.filter(({ text }) => pattern.test(text)).map(({ left }) => left);
    expect(pages[index]).toContain(SHOP.businessName);
    expect(Math.min(...leftOf(/2026-0[45]/))).toBeGreaterThan(Math.max(...leftOf(/111\.11/)));
  }
});

test('the longest names, notes and amounts, in any script, stay on their pages', async ({ app }) => {
  const random = seededRandom(7);
  const words = [
    'WWWWWW',
    'Mmmm',
    'ЖШЩ',
    'ঔষধ',
    'ক্ষুদ্রঋণ',
    'औषधियाँ',
    'மளிகைப்பொருட்கள்',
    'صصص',
    'مستشفيات',
    ...'ΜΩΨ משתמש ድምር ผู้ใหญ่ณัฐวุฒิ សូមបញ្ចូលឈ្មោះ ကျေးဇူးတင်ပါတယ် ഔഷധങ്ങൾ ఔషధము ಔಷಧ ඖෂධ ଔଷଧ ઔષધ ਅਨਾਜ 売掛金、 외상거래처'.split(
      ' ',
    ),
    '0000',
    '\n',
  ];
  const textOf = (length: number) => {
    const [word, gap] = [random.pick(words), random.pick([' ', ' ', ''])];
    return Array.from({ length }, () => (random.chance(0.8) ? word : random.pick(words)))
      .join(gap)
      .slice(0, length);
  };
  const entries = Array.from({ length: 90 }, (_item, index) => ({
    ...(index % 4 ? sale : payment)(MAX_AMOUNT),
    description: textOf(random.pick([20, 60, 150, 500])),
  }));
  const shop = { businessName: 'W'.repeat(60), businessAddress: textOf(200) };
  await openCustomer(app, { name: 'M'.repeat(60), currency: 'KWD' }, entries, shop);
  await app.tap('ledger.statement');
  const { pages } = await sharePdf(app);
  expect(pages.at(-1)).toContain('43,999,999,999.56');
});

test('a reminder reaches the SMS app whole, and the customer shows that it was opened', async ({ app }) => {
  const name = '<b>A & "B"</b>/..';
  await openCustomer(app, { name, phone: '(202) 555-0100' }, ENTRIES);
  const opened = await app.page.evaluateHandle(() => {
    const links: string[] = [];
    window.open = (link) => (links.push(String(link)), null);
    return links;
  });
  await app.tap('ledger.remind');
  await expect(app.field('messages.message')).toHaveValue(/\$250\.00[^]*Corner Grocery/);
  const text = `${await app.field('messages.message').inputValue()}\n5% + tax? #1`;
  await app.type('messages.message', text);
  await app.tap('messages.sms');

  await expect(app.text(/Last reminded: Today/)).toBeVisible();
  const link = new URL((await opened.jsonValue())[0]!);
  expect([link.pathname, link.searchParams.get('body')]).toEqual(['2025550100', text]);
  expect(text).toContain(name);
});

test('the first statement is made with the browser offline', async ({ app, context }) => {
  await openCustomer(app, { name: 'রহিম' }, ENTRIES);
  await context.setOffline(true);
  await app.tap('ledger.statement');
  await expect(preview(app).getByText('Rice')).toBeVisible();
});

test('in Arabic, the figures of a column end in one line, so that their decimals line up', async ({
  app,
}) => {
  await openCustomer(app, {}, [sale(5_00, '2026-06-01'), sale(12_345_00, '2026-06-02')], { language: 'ar' });
  await app.tap('ledger.statement');
  const figures = preview(app).locator('tbody td:nth-child(3) p');
  await expect(figures).toHaveCount(3);
  const ends = await figures.evaluateAll((all) =>
    all.map((figure) => {
      const range = document.createRange();
      range.selectNodeContents(figure);
      return Math.round(range.getBoundingClientRect().right);
    }),
  );
  expect(new Set(ends).size).toBe(1);
});

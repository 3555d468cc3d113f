import { readFile } from 'node:fs/promises';
import type { Db } from '#/db/book';
import { BUSY_DAY } from '#/db/history/browse';
import { listCategories } from '#/db/money/categories';
import { addRecord, insertRecords, newRecord, type Draft } from '#/db/records';
import { today } from '#/lib/time/clock';
import { monthOf, shiftDay, shiftMonth, yearOf } from '#/lib/time/days';
import { customerDraft, entryDraft, transactionDraft } from '#testing/drafts';
import { expect, test } from '../app';
import type { App } from '../driver';
import { settle } from '../phone';

type Fields = Partial<Draft<'transactions'>> & { preset?: string };

const thisMonth = monthOf(today());
const lastMonth = shiftMonth(thisMonth, -1);
const records = (app: App) => app.page.getByTestId('record');

/** From the top down: the list reuses its elements, so their order in the page says nothing. */
async function expectRows(app: App, patterns: RegExp[]): Promise<void> {
  const texts = () =>
    records(app).evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
        .map((row) => row.textContent),
    );
  await expect.poll(texts).toEqual(patterns.map((pattern) => expect.stringMatching(pattern)));
}

async function addTransactions(db: Db, rows: Fields[]): Promise<void> {
  const categories = await listCategories(db);
  const drafts = rows.map(({ preset, ...fields }) => {
    const categoryId = categories.find((category) => category.preset === preset)?.id ?? null;
    return newRecord('transactions', transactionDraft({ date: today(), categoryId, ...fields }));
  });
  await insertRecords(db, 'transactions', drafts);
}

async function openWith(app: App, rows: Fields[], more?: (db: Db) => Promise<unknown>): Promise<void> {
  await app.start({}, async (db) => {
    await addTransactions(db, rows);
    await more?.(db);
  });
  await app.go('home', 'history.title');
}

const numbered = (count: number, perDay: number): Fields[] =>
  Array.from({ length: count }, (_row, index) => ({
    note: `item ${index}`,
    date: shiftDay(today(), -Math.floor((count - 1 - index) / perDay)),
  }));

test('acceptance check 8: searching "rent" lists only the matching rows', async ({ app }) => {
  await openWith(app, [
    { note: 'Shop rent', date: '2020-03-01', amount: 300_00 },
    { note: 'Bus' },
    { note: 'Rent of a van' },
  ]);
  await app.type('common.search', 'rent');
  await expectRows(app, [/Rent of a van/, /Shop rent/]);
  await expect(app.page.getByTestId('match')).toHaveText([/^rent$/i, /^rent$/i]);
  await expect(app.message('history.records', { count: 2 })).toBeVisible();
  await expect(app.text('$310.00')).toBeVisible();
});

test('a typed date and amount become chips, and removing one widens the search', async ({ app }) => {
  await openWith(app, [
    { note: 'rent one', date: '2020-03-01', amount: 600_00 },
    { note: 'rent two', date: '2020-03-02', amount: 400_00 },
    { note: 'rent three', date: '2020-04-01', amount: 600_00 },
  ]);
  await app.type('common.search', 'rent march >500');
  await expectRows(app, [/rent one/]);
  await expect(app.message('history.records', { count: 1 }).locator('..')).toHaveText('1 record');
  await app.tap('history.drop', { filter: 'March' });
  await expect(app.field('common.search')).toHaveValue('rent >500');
  await expectRows(app, [/rent three/, /rent one/]);
});

test('a month shows its balances, its categories open their rows, and its calendar opens a day', async ({
  app,
}) => {
  await openWith(app, [
    { type: 'income', amount: 500_00, date: `${lastMonth}-02` },
    { preset: 'food', amount: 20_00, date: `${lastMonth}-02` },
    { preset: 'food', amount: 30_00, note: 'Rice', date: `${thisMonth}-01` },
    { preset: 'bills', amount: 90_00, note: 'Gas', date: `${thisMonth}-02` },
  ]);
  await expect(app.message('history.opening', { amount: '$480.00' })).toBeVisible();
  await expect(app.message('history.closing', { amount: '$360.00' })).toBeVisible();

  await app.tap('history.byCategory');
  await app.row('Food, $30.00, 25%, +50% from the month before').click();
  await expectRows(app, [/Rice/]);
  await app.tap('common.back');
  await expect(app.row('Bills, $90.00')).toBeVisible();

  await app.tap('history.calendar');
  const dayOf = (day: string) => app.row(`${app.locale.dayInFull(day)}, `);
  const bar = (month: string) => app.page.getByTestId('month-bar').nth(Number(month.slice(5)) - 1);
  await app.tap('common.previousMonth');
  await expect(dayOf(`${lastMonth}-02`)).toHaveText('2+500−20');
  await bar(`${yearOf(lastMonth)}-06`).click();
  await expect(app.row(`June ${yearOf(lastMonth)}`)).toBeVisible();
  if (thisMonth !== `${yearOf(lastMonth)}-06`) await app.tap('common.today');
  await dayOf(`${thisMonth}-01`).click();
  await expectRows(app, [/Rice/]);
  await expect(app.message('history.closing', { amount: '$450.00' })).toBeVisible();

  await app.tap('history.previousDay');
  await app.tap('transaction.add');
  await app.type('common.amount', '7');
  await app.tap('common.save');
  await expectRows(app, [/\$7\.00/]);
});

test('a refund is money in on its day of the calendar', async ({ app }) => {
  await openWith(app, [{ mark: 'refund', amount: 18_000_00, date: `${thisMonth}-01` }]);
  await app.tap('history.calendar');
  await expect(app.row(`${app.locale.dayInFull(`${thisMonth}-01`)}, `)).toHaveText('1+18K');
});

test('a month of nine years ago is three taps away, and an empty one offers the nearest', async ({ app }) => {
  const year = yearOf(today()) - 9;
  await openWith(app, [{ note: 'Old', date: `${year}-05-20` }, { note: 'New' }]);
  await app.row(app.locale.month(thisMonth)).click();
  await app.page.getByRole('checkbox', { name: String(year) }).click();
  await app.row(`May ${year}`).click();
  await expectRows(app, [/Old/]);

  await app.tap('common.nextMonth');
  await app.tap('history.goTo', { period: `May ${year}` });
  await expectRows(app, [/Old/]);
  await app.tap('common.today');
  await expectRows(app, [/New/]);
});

for (const [language, from, to] of [
  ['en', 60, 260],
  ['ar', 260, 60],
] as const) {
  test(`in ${language}, a swipe along the line of writing goes back a month`, async ({ app }) => {
    await app.start({ language }, (db) =>
      addTransactions(db, [{ note: 'Now' }, { note: 'Before', date: `${lastMonth}-05` }]),
    );
    await app.go('home', 'history.title');
    const { y } = (await records(app).boundingBox())!;
    const touch = await app.page.context().newCDPSession(app.page);
    for (let step = 0; step <= 10; step++) {
      const touchPoints = [{ x: from + ((to - from) * step) / 10, y: y + 20 }];
      await touch.send('Input.dispatchTouchEvent', { type: step ? 'touchMove' : 'touchStart', touchPoints });
    }
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expectRows(app, [/Before/]);
  });
}

test('chips narrow the list, and an empty result names the one to drop', async ({ app }) => {
  await openWith(app, [
    { preset: 'food', note: 'Rice', amount: 5_00 },
    { note: 'Loose', amount: 50_00 },
    { preset: 'bills', note: 'Gas' },
    { type: 'income', note: 'Fee', currency: 'EUR' },
  ]);
  await app.tap('common.category');
  await app.page.getByRole('checkbox', { name: 'Food' }).click();
  await app.field('common.search').last().fill('uncat');
  await app.tap('category.none');
  await app.tap('common.done');
  await expectRows(app, [/Fee/, /Loose/, /Rice/]);

  await app.tap('common.amount');
  await app.type('history.least', '60');
  await app.tap('history.apply');
  await app.tap('history.drop', { filter: '60 or more' });
  await app.tap('common.currency');
  await app.page.getByRole('radio', { name: 'EUR' }).click();
  await expectRows(app, [/Fee/]);
  await app.tap('history.clear');
  await expect(records(app)).toHaveCount(4);
});

test('coming back from an edit keeps the search and the place', async ({ app }) => {
  await openWith(app, numbered(200, 5));
  await app.type('common.search', 'item');
  const row = app.row('item 120,');
  await records(app).first().hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 400);
    await expect(row).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  // Clear of the edge, where the controls fold and unfold.
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await settle(app.page);
  await row.click();
  await app.type('common.amount', '77');
  await app.tap('common.save');
  await expect(row).toContainText('$77.00');
  await expect(row).toBeInViewport();
  await expect(app.field('common.search')).toHaveValue('item');

  await app.go('more');
  await app.go('home');
  await expect(row).toBeInViewport();
});

test('a search of a very busy day still shows the whole day’s total', async ({ app }) => {
  const tea = Array<Fields>(BUSY_DAY).fill({ note: 'Tea', type: 'expense', amount: 1_00 });
  await openWith(app, [...tea, { note: 'Rent', type: 'expense', amount: 50_00 }]);
  await app.type('common.search', 'tea');
  await expect(app.page.getByRole('heading', { name: app.locale.dayInFull(today()) }).first()).toContainText(
    app.money(-BUSY_DAY * 1_00),
  );
});

test('scrolling through 5,000 rows keeps only a few screens of them mounted', async ({ app }) => {
  test.slow();
  await openWith(app, numbered(5000, 20));
  await app.type('common.search', 'item');
  await expect(app.message('history.records', { count: 5000 })).toBeVisible();
  await records(app).first().hover();
  let mostMounted = 0;
  while ((await app.row('item 0,').count()) === 0) {
    await app.page.mouse.wheel(0, 5000);
    mostMounted = Math.max(mostMounted, await records(app).count());
  }
  expect(mostMounted).toBeLessThan(80);
});

test('several rows change category or are deleted together, and Undo takes it back', async ({ app }) => {
  await openWith(app, [{ preset: 'food', note: 'One' }, { note: 'Two' }, { preset: 'food', note: 'Three' }]);
  async function selectTwo() {
    await app.tap('history.actions');
    await app.tap('history.select');
    for (const name of ['One', 'Two']) await app.page.getByRole('checkbox', { name }).click();
  }
  await selectTwo();
  await app.tap('history.changeCategory');
  await app.tap('preset.bills');
  await expectRows(app, [/Food/, /Bills/, /Bills/]);
  await app.tap('common.undo');
  await expectRows(app, [/Food/, /Uncategorized/, /Food/]);

  await selectTwo();
  await app.tap('common.delete');
  await app.page.getByRole('dialog').waitFor();
  await app.tap('common.delete');
  await expectRows(app, [/Three/]);
  await app.tap('common.undo');
  await expect(records(app)).toHaveCount(3);
});

test('holding a row selects it, and does not open it', async ({ app }) => {
  await openWith(app, [{ note: 'One' }, { note: 'Two' }]);
  await app.row('One,').click({ delay: 900 });
  await app.page.getByRole('checkbox', { name: 'Two' }).click();
  await expect(app.message('history.selected', { number: 2 })).toBeVisible();
});

test('the business book shows who took credit and who paid, apart from personal money', async ({ app }) => {
  await openWith(app, [{ note: 'Lunch' }], async (db) => {
    const id = await addRecord(db, 'customers', customerDraft({ name: 'Corner Stall' }));
    await addRecord(
      db,
      'ledgerEntries',
      entryDraft(id, { date: today(), amount: 700_00, description: 'Oil' }),
    );
    await addRecord(db, 'ledgerEntries', entryDraft(id, { date: today(), amount: 300_00, kind: 'payment' }));
  });
  await app.tap('history.business');
  await expectRows(app, [/Corner Stall.*\$300/, /Corner Stall.*\$700/]);
  await expect(app.message('history.duesAfter', { amount: '$400.00' })).toBeVisible();

  await app.type('common.search', 'corner oil');
  await expect(records(app)).toHaveCount(1);
  await app.tap('history.report');
  const pdf = app.page.frameLocator('iframe').locator('body');
  await expect(pdf).toContainText(/Corner Stall.*Oil.*\$700/);
  await expect(pdf).not.toContainText('$300');
  await app.tap('common.back');
  await records(app).click();
  await expect(app.field('common.amount')).toHaveValue('700');
});

test('a project’s chip lists its rows, and the CSV and the PDF hold those alone', async ({ app }) => {
  await openWith(app, [{ note: 'Lunch' }], async (db) => {
    const projectId = await addRecord(db, 'projects', {
      name: 'Fair',
      client: null,
      status: 'closed',
      currency: 'USD',
    });
    await addTransactions(db, [{ note: 'Banner', projectId }]);
  });
  await app.tap('project.one');
  await app.page.getByRole('radio', { name: 'Fair' }).click();
  await expectRows(app, [/Banner/]);

  await app.tap('history.actions');
  await app.tap('history.export');
  const download = app.page.waitForEvent('download');
  await app.tap('backup.saveFile');
  const file = await readFile(await (await download).path(), 'utf8');
  expect([file.includes('Banner'), file.includes('Lunch')]).toEqual([true, false]);

  await app.tap('common.back');
  await app.tap('history.report');
  const pdf = app.page.frameLocator('iframe').locator('body');
  await expect(pdf).toContainText(/Fair.*Banner/);
  await expect(pdf).not.toContainText('Lunch');
});

test('an amount that a search found is highlighted', async ({ app, page }) => {
  await app.startWithSample();
  await app.tap('history.title');
  await app.type('common.search', '1275.50');
  await expect(page.getByTestId('match')).toHaveText(['-$1,275.50']);
});

for (const [language, note] of [
  ['bn', 'চাল'],
  ['ar', 'أرز'],
]) {
  test(`at 360×640 five records of five days show whole in ${language} too`, async ({ app, page }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    const rows = [0, 1, 2, 3, 4].map((index) => ({
      date: `${lastMonth}-2${5 - index}`,
      note: `${note} ${index}`,
      preset: 'food',
    }));
    await app.start({ language }, (db) => addTransactions(db, rows));
    await app.go('home', 'history.title', 'common.previousMonth');
    await expect(app.message('history.net')).toBeVisible();
    await expect(app.row(`${note} 4,`)).toBeInViewport({ ratio: 1 });
  });
}

test('at 360×640 five records of five days show whole, and the controls fold away on a scroll', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const days = Array.from({ length: 20 }, (_day, index) => shiftDay(`${lastMonth}-20`, -index));
  await openWith(
    app,
    days.map((date, index) => ({ date, note: `item ${index}`, preset: 'food' })),
  );
  await app.tap('common.previousMonth');
  await expect(app.message('history.net')).toBeVisible();
  await expect(app.row('item 4,')).toBeInViewport({ ratio: 1 });

  await app.row('item 2,').hover();
  await page.mouse.wheel(0, 400);
  await expect(app.field('common.search')).not.toBeInViewport();
  await page.mouse.wheel(0, -100);
  await expect(app.field('common.search')).toBeInViewport({ ratio: 1 });
});

import { expect, test } from 'vitest';
import { transactions } from '#/db/schema/money';
import { importCsv } from '#testing/csv';
import { localeSettings } from '#testing/locales';
import { startedBook } from '#testing/sqlite';

// Each holds an expense of 1,500 on 25 March, and then an income of 20,000.
test.each([
  [
    'ja',
    'お取引日,お取引内容,お引出し,お預入れ\n2026年3月25日,A,"1,500円",\n2026年3月26日,B,,"20,000円"',
    'JPY',
  ],
  [
    'zh-Hans',
    '交易时间,商品说明,收/支,金额(元)\n2026-03-25 18:07:00,A,支出,1500.00\n2026-03-26 09:00:00,B,收入,20000.00',
    'CNY',
  ],
  [
    'zh-Hant',
    '交易日期,摘要,提出,存入\n2026/3/25 下午 06:07,A,"1,500",\n2026/3/26 上午 09:00,B,,"20,000"',
    'TWD',
  ],
  [
    'ko',
    '거래일시,적요,출금액,입금액\n2026. 3. 25. 오후 6:07,A,"1,500",0\n2026. 3. 26. 오전 9:00,B,0,"20,000"',
    'KRW',
  ],
  ['th', 'วันที่,รายการ,ถอน,ฝาก\n25 มี.ค. 2026,A,"1,500.00",\n26 มี.ค. 2026,B,,"20,000.00"', 'THB'],
  ['he', 'תאריך,פרטים,חובה,זכות\n25 במרץ 2026,A,"1,500.00",\n26 במרץ 2026,B,,"20,000.00"', 'ILS'],
  ['fa', 'تاریخ,شرح,برداشت,واریز\n۲۰۲۶/۰۳/۲۵,A,۱٬۵۰۰,\n۲۰۲۶/۰۳/۲۶,B,,۲۰٬۰۰۰', 'IRR'],
  [
    'pl',
    'Data operacji;Tytuł;Obciążenia;Uznania\n25 marca 2026 r.;A;1 500,00 zł;\n26 marca 2026 r.;B;;20 000,00 zł',
    'PLN',
  ],
  [
    'uk',
    'Дата операції;Опис;Дебет;Кредит\n25 березня 2026 р.;A;1 500,00 грн;\n26 березня 2026 р.;B;;20 000,00 грн',
    'UAH',
  ],
  [
    'el',
    'Ημ/νία;Αιτιολογία;Χρέωση;Πίστωση\n25 Μαρτίου 2026;A;1.500,00;\n26 Μαρτίου 2026;B;;20.000,00',
    'EUR',
  ],
])("a bank's file in %s is read with no column chosen by hand", async (language, text, currency) => {
  const settings = localeSettings(language, { defaultCurrency: currency });
  const book = await startedBook({ defaultCurrency: currency });
  // A file with nothing but "1,500" asks what its comma is.
  await importCsv(book, text, { settings, decimal: '.' });
  expect(await book.read((db) => db.select().from(transactions).orderBy(transactions.date))).toMatchObject([
    { date: '2026-03-25', type: 'expense', amount: 1500_00, currency, note: 'A' },
    { date: '2026-03-26', type: 'income', amount: 20_000_00, currency, note: 'B' },
  ]);
});

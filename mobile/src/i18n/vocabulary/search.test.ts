import { MAX_AMOUNT } from '@ledger/shared';
import { expect, test } from 'vitest';
import { loadLocale } from '#/i18n';
import { LANGUAGES } from '#/i18n/languages';
import { readSearch } from '#/lib/history/search/terms';
import { dayPeriod, monthPeriod, yearPeriod } from '#/lib/time/days';
import { localeSettings } from '#testing/locales';
import { searchVocabulary } from './search';

/** A Tuesday. */
const TODAY = '2026-06-30';

async function read(language, typed) {
  const locale = await loadLocale(localeSettings(language));
  return readSearch(typed, searchVocabulary(locale, TODAY, { scope: 'personal' }));
}
const likeliest = async (language, typed) => (await read(language, typed)).map(({ readings }) => readings[0]);

const MARCH = { month: 3 };
const MARCH_12 = { month: 3, date: 12 };
const THE_DAY = dayPeriod('2026-03-12');
const THE_MONTH = monthPeriod('2026-03');
const LAST_MONTH = monthPeriod('2026-05');
const SOME_DAYS = { from: '2026-03-05', to: '2026-03-10' };

test.each([
  ['en', '12 march 26', THE_DAY],
  ['en', 'Thursday, March 12, 2026', THE_DAY],
  ['en', 'thu 12 mar', MARCH_12],
  ['en', 'on the 12th of March', MARCH_12],
  ['en', '12mar2026', THE_DAY],
  ['en', 'in march last year', monthPeriod('2025-03')],
  ['en', 'friday', { weekday: 5 }],
  ['en', 'last tuesday', dayPeriod('2026-06-23')],
  ['en', 'monday last week', dayPeriod('2026-06-22')],
  ['en', 'from 5 to 10 march', SOME_DAYS],
  ['en', 'november to february', { from: '2025-11-01', to: '2026-02-28' }],
  ['en', 'dec 20 - jan 5, 2026', { from: '2025-12-20', to: '2026-01-05' }],
  ['bn', '৫ ফেব্রুয়ারী', { month: 2, date: 5 }],
  ['bn', 'আগষ্ট', { month: 8 }],
  ['bn', 'মার্চের ১২ তারিখে', MARCH_12],
  ['bn', 'গত মাসে', LAST_MONTH],
  ['bn', '২০২৫ সালে', yearPeriod(2025)],
  ['bn', 'শুক্রবারে', { weekday: 5 }],
  ['bn', 'friday', { weekday: 5 }],
  ['hi', '5 फरवरी', { month: 2, date: 5 }],
  ['hi', 'सितम्बर', { month: 9 }],
  ['hi', 'पिछले महीने', LAST_MONTH],
  ['hi', '5 से 10 मार्च तक', SOME_DAYS],
  ['mr', 'मार्चमध्ये', MARCH],
  ['mr', '१२ मार्च २०२६ रोजी', THE_DAY],
  ['ta', 'மார்ச் 12ஆம் தேதி', MARCH_12],
  ['ta', 'போன மாதம்', LAST_MONTH],
  ['ur', '12 مارچ 2026ء کو', THE_DAY],
  ['ur', 'پچھلے مہینے', LAST_MONTH],
  ['ar', 'في شهر مارس', MARCH],
  ['ar', '١٢ آذار', MARCH_12],
  ['es', 'el jueves 12 de marzo del 2026', THE_DAY],
  ['es', 'mes pasado', LAST_MONTH],
  ['es', 'del 5 al 10 de marzo', SOME_DAYS],
  ['pt', 'em março', MARCH],
  ['pt', 'anteontem', dayPeriod('2026-06-28')],
  ['fr', 'le 1er mars', { month: 3, date: 1 }],
  ['fr', "l'année dernière", yearPeriod(2025)],
  ['de', '03.2026', THE_MONTH],
  ['de', 'letzten Monat', LAST_MONTH],
  ['de', 'vom 5. bis 10. März', SOME_DAYS],
  ['de', 'am 12.3.', MARCH_12],
  ['id', 'tgl 12 maret', MARCH_12],
  ['id', 'hari Jumat', { weekday: 5 }],
  ['vi', 'ngày 12 tháng 3', MARCH_12],
  ['vi', 'tháng 3/2026', THE_MONTH],
  ['vi', 'ngay 12 thang 3 nam 2026', THE_DAY],
  ['tr', "12 Mart'ta", MARCH_12],
  ['tr', 'geçen ay', LAST_MONTH],
  ['ru', 'в марте', MARCH],
  ['ru', '12-го марта 2026 года', THE_DAY],
  ['ru', 'в пятницу', { weekday: 5 }],
  ['sw', 'tarehe 12 Machi', MARCH_12],
  ['sw', 'mwezi wa tatu', MARCH],
  ['te', 'మార్చిలో', MARCH],
  ['gu', '૧૨ માર્ચના રોજ', MARCH_12],
  ['kn', 'ಮಾರ್ಚ್ 12 ರಂದು', MARCH_12],
  ['pa', 'ਪਿਛਲੇ ਮਹੀਨੇ', LAST_MONTH],
  ['ml', 'മാർച്ച് 5 മുതൽ മാർച്ച് 10 വരെ', SOME_DAYS],
  ['or', 'ମାର୍ଚ୍ଚରେ', MARCH],
  ['as', '১২ মাৰ্চত', MARCH_12],
  ['si', 'මාර්තු 12 වෙනිදා', MARCH_12],
  ['ne', 'मार्चमा', MARCH],
  ['fa', 'از ۵ تا ۱۰ مارس', SOME_DAYS],
  ['fa', 'سه شنبه', { weekday: 2 }],
  ['ps', 'په مارچ کې', MARCH],
  ['he', '12 למרץ 2026', THE_DAY],
  ['he', 'ביום שישי', { weekday: 5 }],
  ['am', 'ባለፈው ወር', LAST_MONTH],
  ['th', 'วันที่12มีนาคม', MARCH_12],
  ['th', '๑๒ มี.ค. 2026', THE_DAY],
  ['km', 'ថ្ងៃទី១២ ខែមីនា ឆ្នាំ២០២៦', THE_DAY],
  ['my', 'မတ်လ ၁၂ ရက်', MARCH_12],
  ['zh-Hans', '3月12号', MARCH_12],
  ['zh-Hans', '2026年03月12日', THE_DAY],
  ['zh-Hans', '3月', MARCH],
  ['zh-Hans', '十二月份', { month: 12 }],
  ['zh-Hans', '去年3月', monthPeriod('2025-03')],
  ['zh-Hant', '3月5日到3月10日', SOME_DAYS],
  ['zh-Hant', '禮拜五', { weekday: 5 }],
  ['ja', '３月１２日', MARCH_12],
  ['ja', '3月5日から10日まで', SOME_DAYS],
  ['ja', '3月5日〜3月10日', SOME_DAYS],
  ['ja', '2025年', yearPeriod(2025)],
  ['ko', '3월 12일', MARCH_12],
  ['ko', '26년 3월 12일에', THE_DAY],
  ['ko', '2026. 3. 12.', THE_DAY],
  ['ko', '지난 달', LAST_MONTH],
  ['fil', 'noong ika-12 ng Marso', MARCH_12],
  ['ms', '12hb Mac', MARCH_12],
  ['ha', '12 ga watan Maris', MARCH_12],
  ['so', 'bishii hore', LAST_MONTH],
  ['uz', '2026-yil 12-mart', THE_DAY],
  ['uz', "o'tgan oy", LAST_MONTH],
  ['az', '12 martda', MARCH_12],
  ['kk', '2026 жылғы 12 наурызда', THE_DAY],
  ['uk', '12 березня 2026 року', THE_DAY],
  ['uk', "у п'ятницю", { weekday: 5 }],
  ['pl', 'w marcu', MARCH],
  ['pl', 'od 5 do 10 marca', SOME_DAYS],
  ['cs', '12. března', MARCH_12],
  ['cs', '12. 3. 2026', THE_DAY],
  ['ro', 'pe 12 martie', MARCH_12],
  ['it', 'dal 5 al 10 marzo', SOME_DAYS],
  ['nl', '5 t/m 10 maart', SOME_DAYS],
  ['el', 'στις 12 μαρτιου', MARCH_12],
])('in %s, "%s" is one date', async (language, typed, dates) => {
  expect(await likeliest(language, typed)).toEqual([{ dates }]);
});

const about = (units) => ({ min: units * 100, max: units * 100 + 99 });
const OVER_500 = { min: 500_01, max: MAX_AMOUNT };

test.each([
  ['bn', '৫০০ টাকা', about(500)],
  ['bn', '৫০০টাকা', about(500)],
  ['bn', '৫ হাজার টাকা', about(5000)],
  ['bn', '৫০০ টাকার বেশি', OVER_500],
  ['hi', '500 रुपये', about(500)],
  ['hi', '500 से ज्यादा', OVER_500],
  ['mr', '५०० रुपये', about(500)],
  ['ta', '500 ரூபாய்', about(500)],
  ['ur', '500 روپے', about(500)],
  ['ar', '٥٠٠ جنيه', about(500)],
  ['es', '500 pesos', about(500)],
  ['pt', 'mais de 500 reais', OVER_500],
  ['fr', '1 500 euros', about(1500)],
  ['de', '30 Euro', about(30)],
  ['id', 'Rp 50rb', about(50_000)],
  ['vi', '250.000đ', about(250_000)],
  ['vi', '250k', about(250_000)],
  ['tr', '500 TL', about(500)],
  ['ru', '500 рублей', about(500)],
  ['sw', 'shilingi elfu 5', about(5000)],
  ['te', '2 లక్షలు', about(200_000)],
  ['ne', 'रु ५००', about(500)],
  ['fa', '۵۰ هزار تومان', about(50_000)],
  ['fa', '۱٬۵۰۰', about(1500)],
  ['he', '500 ש"ח', about(500)],
  ['am', 'ከ500 በላይ', OVER_500],
  ['th', '2พันบาท', about(2000)],
  ['th', 'มากกว่า500', OVER_500],
  ['km', '៥ម៉ឺនរៀល', about(50_000)],
  ['my', '၂ သိန်း', about(200_000)],
  ['zh-Hans', '500块', about(500)],
  ['zh-Hant', '3萬元', about(30_000)],
  ['ja', '１，５００円', about(1500)],
  ['ja', '1万5000円', about(15_000)],
  ['ja', '500円以上', { min: 500_00, max: MAX_AMOUNT }],
  ['ko', '3만 5천원', about(35_000)],
  ['uz', "50 ming so'm", about(50_000)],
  ['uk', 'понад 500 грн', OVER_500],
  ['pl', '500 zł', about(500)],
  ['en', 'over 500 dollars', OVER_500],
  ['en', '500 or more', { min: 500_00, max: MAX_AMOUNT }],
  ['en', 'between 100 and 200', { min: 100_00, max: 200_00 }],
  ['en', '1.5 lakh', { min: 150_000_00, max: 150_000_00 }],
])('in %s, "%s" is one amount', async (language, typed, amount) => {
  expect(await likeliest(language, typed)).toEqual([{ amount }]);
});

test.each([
  ['march >20', ['march', '>20']],
  ['march 10-20', ['march', '10-20']],
  ['march 12.50', ['march', '12.50']],
  ['march 500', ['march', '500']],
  ['tea in town', ['tea', 'in', 'town']],
  ['march april', ['march', 'april']],
  ['sun 12 march', ['sun', '12 march']],
])('"%s" is the terms %j', async (typed, terms) => {
  expect((await read('en', typed)).map((term) => term.typed)).toEqual(terms);
});

test.each([
  ['zh-Hans', '3月12日牛奶', ['3月12日', '牛奶']],
  ['zh-Hans', '大米500元', ['大米', '500元']],
  ['zh-Hans', '上个月房租1500', ['上个月', '房租', '1500']],
  ['zh-Hans', '日用品', ['日用品']],
  ['ja', '水道代', ['水道代']],
  ['ja', '500ml牛乳', ['500ml牛乳']],
  ['ko', '3월 12일 우유', ['3월 12일', '우유']],
  ['th', 'ข้าวสารเมื่อวาน', ['ข้าวสาร', 'เมื่อวาน']],
  ['th', 'น้ำปลา', ['น้ำปลา']],
])('in %s, "%s" is the terms %j, with or without spaces', async (language, typed, terms) => {
  expect((await read(language, typed)).map((term) => term.typed)).toEqual(terms);
});

test.each(LANGUAGES.map(({ code }) => code))(
  'in %s, each named period and weekday is read as it is shown',
  async (code) => {
    const { t, weekdayNames } = await loadLocale(localeSettings(code));
    expect(await likeliest(code, t('history.lastMonth'))).toEqual([{ dates: LAST_MONTH }]);
    expect(await likeliest(code, t('common.yesterday'))).toEqual([{ dates: dayPeriod('2026-06-29') }]);
    for (const [weekday, name] of weekdayNames.long.entries())
      expect(await likeliest(code, name)).toEqual([{ dates: { weekday } }]);
  },
);

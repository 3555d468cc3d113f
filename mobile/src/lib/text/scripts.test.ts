import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitByScript, tallestScript } from './scripts';

const runsOf = (text) => splitByScript(text).map((run) => `${run.script}:${run.text}`);

test.each([
  ['Rice, Иван, Nguyễn ₹5', ['latin:Rice, Иван, Nguyễn ₹5']],
  ['Paid রহিম মিয়া today', ['latin:Paid ', 'bengali:রহিম মিয়া', 'latin: today']],
  ['দাম বাকি, জমা নেই।', ['bengali:দাম বাকি, জমা নেই।']],
  ['उधार बाकी है।', ['devanagari:उधार बाकी है।']],
  ['র\u200d্যাব', ['bengali:র\u200d্যাব']],
  ['ملف PDF جاهز', ['arabic:ملف', 'latin: PDF ', 'arabic:جاهز']],
  ['\u2068\u200f١٢٠\u00a0ر.س.\u200f\u2069', ['arabic:\u2068\u200f١٢٠\u00a0ر.س.\u200f\u2069']],
  ['ਬਾਕੀ 50।', ['gurmukhi:ਬਾਕੀ', 'latin: 50', 'gurmukhi:।']],
  ['ขาย\u200bเชื่อ ฿5', ['thai:ขาย\u200bเชื่อ', 'latin: ฿5']],
  ['Όλα τα μήλα', ['greek:Όλα τα μήλα']],
  ['Kuɗi', ['latin:Ku', 'signs:ɗ', 'latin:i']],
  ['PDFを保存。', ['latin:PDF', 'cjk:を保存。']],
  ['৳1,200', ['bengali:৳', 'latin:1,200']],
  ['1\u202f200 ₫', ['latin:1', 'signs:\u202f', 'latin:200 ', 'signs:₫']],
])('each part of “%s” gets the font of its script', (text, runs) => {
  expect(runsOf(text)).toEqual(runs);
});

test('splitting loses no character', () => {
  const character = fc.constantFrom(...'a1 ,.-র্।कதع₫֏\u200d🙂');
  fc.assert(
    fc.property(fc.string({ unit: character }), (text) => {
      expect(splitByScript(text).reduce((joined, run) => joined + run.text, '')).toBe(text);
    }),
    { seed: 1 },
  );
});

test('a line is as tall as its tallest script', () => {
  expect(['Rice ₫', 'Rice চাল', 'চাল أرز'].map(tallestScript)).toEqual(['latin', 'bengali', 'arabic']);
});

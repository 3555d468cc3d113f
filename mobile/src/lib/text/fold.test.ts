import { expect, test } from 'vitest';
import { fold } from './fold';

test.each([
  ['Аренда', 'аренда'],
  ['Ёлка', 'елка'],
  ['Ärztin', 'arztin'],
  ['İstanbul', 'istanbul'],
  ['IŞIK', 'ışık'],
  ['Straße', 'strasse'],
  ['STRAẞE', 'strasse'],
  ['Œuf', 'oeuf'],
  ['Đường', 'duong'],
  ['Cafe\u0301', 'café'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['أحمد', 'احمد'],
  ['مُحَمَّد', 'محمد'],
  ['محـــمد', 'محمد'],
  ['فاطمة', 'فاطمه'],
  ['مصطفى', 'مصطفي'],
  ['علی', 'علي'],
  ['کتاب', 'كتاب'],
  ['বিদ্যুৎ', 'বিদ্যুত্\u200d'],
  ['বা\u09dcি', 'বা\u09a1\u09bcি'],
  ['सब्ज़ी', 'सब्जी'],
  ['गेहूँ', 'गेहूं'],
  ['তরকারী', 'তরকারি'],
  ['০১৭০০', '01700'],
  ['٠١٢ ۰۱۲ ०१२ ௦௧௨', '012 012 012 012'],
  ['\u2068Rahim\u2069', 'rahim'],
])('search takes %s and %s for the same', (stored, query) => {
  expect(fold(stored)).toBe(fold(query));
});

test.each([
  ['চুল', 'চাল'],
  ['দোকান', 'দে'],
  ['काम', 'कम'],
  ['दूध', 'दाध'],
  ['பால்', 'பல்'],
  ['جمل', 'حمل'],
  ['500', '50%'],
])('search does not find %s by %s', (stored, query) => {
  expect(fold(stored)).not.toContain(fold(query));
});

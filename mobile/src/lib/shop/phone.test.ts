import { expect, test } from 'vitest';
import { internationalPhone, isSamePhone, readPhone } from './phone';

test.each([
  ['  ', null],
  ['০১৭০০-০০০০০০', '01700-000000'],
  ['\u202a+880\u00a01700\u2011000000\u202c', '+880 1700-000000'],
  ['(202) 555-0100', '(202) 555-0100'],
])('the number %j is stored as %j', (typed, stored) => {
  expect(readPhone(typed)).toBe(stored);
});

test.each(['call later', '12', '0170, 0180', '01+70', '1'.repeat(31)])(
  '%j is refused as a number',
  (typed) => {
    expect(readPhone(typed)).toBeInstanceOf(Error);
  },
);

test.each([
  ['01700-000000', 'BD', '+8801700000000'],
  ['8801700000000', 'BD', '+8801700000000'],
  ['00880 1700 000000', null, '+8801700000000'],
  ['+880 1700-000000', 'US', '+8801700000000'],
  ['01700-000000', null, null],
  ['017', 'BD', null],
  ['00880 1700 000000', 'US', '+8801700000000'],
  ['9876543210', 'IN', '+919876543210'],
  ['01812345678', 'GB', null],
  ['01812345678', 'US', null],
  ['9876543210', 'US', null],
  ['9876543210', 'BD', null],
])('%s in %s is dialled from abroad as %s', (phone, country, international) => {
  expect(internationalPhone(phone, country)).toBe(international);
});

test('a number is the same with or without its country prefix', () => {
  expect(isSamePhone('+880 1700-000000', '01700000000', 'BD')).toBe(true);
  expect(isSamePhone('+880 1700-000000', '01700000001', 'BD')).toBe(false);
});

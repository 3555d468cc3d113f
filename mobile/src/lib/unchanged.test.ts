import fc from 'fast-check';
import { expect, test } from 'vitest';
import { keepUnchanged } from './unchanged';

const few = fc.constantFrom(0, 1, '', 'a', null, undefined);
const { data } = fc.letrec((tie) => ({
  data: fc.oneof(
    { maxDepth: 3 },
    few,
    fc.array(tie('data'), { maxLength: 3 }),
    fc.dictionary(fc.constantFrom('id', 'amount', 'rows'), tie('data'), { noNullPrototype: true }),
  ),
}));

test('nothing of an old answer shows in a new one', () => {
  fc.assert(
    fc.property(
      data,
      data,
      (before, after) => expect(keepUnchanged(before, after)).toStrictEqual(after) && true,
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test('a new row leaves the rows beneath it as they were', () => {
  const before = { total: 5, rows: [{ id: 'tea', amount: 5 }], wallets: [{ name: 'Cash' }] };
  const after = keepUnchanged(before, {
    total: 12,
    rows: [
      { id: 'rice', amount: 7 },
      { id: 'tea', amount: 5 },
    ],
    wallets: [{ name: 'Cash' }],
  });
  expect(after.rows[1]).toBe(before.rows[0]);
  expect(after.wallets).toBe(before.wallets);
  expect(keepUnchanged(after, structuredClone(after))).toBe(after);
});

test('a map counts as changed, since it is not looked into', () => {
  expect(keepUnchanged(new Map([[1, 1]]), new Map([[1, 2]])).get(1)).toBe(2);
});

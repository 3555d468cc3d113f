import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nameKey, namesApart } from './namesakes';

function shown(records, options) {
  const named = records.map(([name, detail = null], index) => ({ id: `${index}`, name, detail }));
  const apart = namesApart(named, options);
  return named.map(({ id, name }) => apart.get(id) ?? name);
}

test('namesakes get what tells them apart, or else a number, and others keep their names', () => {
  expect(shown([['Roof'], ['roof', 'Das'], ['Roof'], ['Fair', 'School'], ['Roof', 'Das']])).toEqual([
    'Roof',
    'roof (Das)',
    'Roof (2)',
    'Fair',
    'Roof (3)',
  ]);
});

test('whatever they are called, no two read the same, and none outgrows a name', () => {
  const record = fc.tuple(
    fc.constantFrom('A', 'a', 'A (2)', 'A (x)', 'Abcdefghij', 'Abcdef (2)'),
    fc.constantFrom(null, 'x', '2', 'a long client'),
  );
  fc.assert(
    fc.property(fc.array(record, { maxLength: 14 }), (records) => {
      const names = shown(records, { most: 10 });
      expect(new Set(names.map(nameKey)).size).toBe(records.length);
      expect(names.filter(({ length }) => length > 10)).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
});

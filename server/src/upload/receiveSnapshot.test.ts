import { gzipSync } from 'node:zlib';
import { API_LIMITS } from '@ledger/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { HEAD, packed } from '../../testing/snapshots';
import { receiveSnapshot } from './receiveSnapshot';
import { SnapshotScanner } from './SnapshotScanner';

const OPENING = JSON.stringify({ ...HEAD, tables: { transactions: [] } }).slice(0, -3);
const RUNS = { seed: 7, numRuns: 300 };

function scan(text, step = text.length) {
  const scanner = new SnapshotScanner();
  for (let at = 0; at < text.length; at += step) scanner.write(text.slice(at, at + step));
  return scanner.end();
}

/** A body with no end: only a limit stops it. Gzip files joined together are one gzip file. */
async function* endless(opening, filler) {
  yield gzipSync(opening);
  for (;;) yield filler;
}
const receive = (body) => receiveSnapshot(body, async () => {});

const tricky = fc.string({ unit: fc.constantFrom(...'"\\,[]{}:\0\nক😀') });
const row = fc.record({ note: tricky, more: fc.jsonValue({ maxDepth: 3 }), deleted: fc.boolean() });
const tables = fc.dictionary(tricky, fc.array(row, { maxLength: 4 }), { maxKeys: 3 });

test('any snapshot is counted rightly, however it is spaced or split', () => {
  fc.assert(
    fc.property(tables, fc.nat(2), fc.integer({ min: 1, max: 40 }), (held, indent, step) => {
      const records = Object.values(held)
        .flat()
        .filter(({ deleted }) => !deleted).length;
      expect(scan(JSON.stringify({ tables: held, ...HEAD }, null, indent), step)).toEqual({
        ...HEAD,
        records,
      });
    }),
    RUNS,
  );
});

test('no damage that JSON.parse would refuse gets through', () => {
  const text = `${OPENING}{"a":"\\"]","b":[1,{}]},{},{"c":null}],"empty":[ ]}}`;
  for (let at = 0; at <= text.length; at++) {
    for (const char of ['', ...'"\\,[]{}:1\u00a0']) {
      for (const damaged of [0, 1].map((cut) => text.slice(0, at) + char + text.slice(at + cut))) {
        try {
          JSON.parse(damaged);
        } catch {
          expect(() => scan(damaged, 7), damaged).toThrow(
            expect.objectContaining({ code: 'invalid_snapshot' }),
          );
        }
      }
    }
  }
});

test.each([
  [{ schemaVersion: '1' }, 'schemaVersion'],
  [{ createdAt: undefined }, 'createdAt'],
  [{ tables: { transactions: {} } }, 'tables'],
  [{ tables: { transactions: [5] } }, 'must be an object'],
])('the refusal of %j names the cause', async (fields, cause) => {
  await expect(receive([packed(fields)])).rejects.toThrow(cause);
});

test.each([
  ['one endless row', `${OPENING}{"note":"`, gzipSync('x'.repeat(1e6)), 'A row'],
  ['endless nesting', OPENING, gzipSync('['.repeat(1e6)), 'A row'],
  ['endless space', '{', gzipSync(' '.repeat(1e6)), 'A row'],
  ['endless tiny rows', OPENING, gzipSync('{},'.repeat(1e6)), '2000000 rows'],
  [
    'endless packed bytes',
    OPENING,
    gzipSync(`{"a":"${'x'.repeat(2e5)}"},`, { level: 0 }),
    `${API_LIMITS.compressedBytes} bytes`,
  ],
  [
    'endless unpacked bytes',
    OPENING,
    gzipSync(`{"a":"${'x'.repeat(2e5)}"},`),
    `${API_LIMITS.unpackedBytes} bytes`,
  ],
])('a body of %s is stopped at the limit', async (_, opening, filler, limit) => {
  await expect(receive(endless(opening, filler))).rejects.toMatchObject({
    code: 'too_large',
    message: expect.stringContaining(limit),
  });
});

import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { API_LIMITS, MAX_LENGTH } from '@ledger/shared';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { HEAD, packed } from '../../testing/snapshots';
import { receiveSnapshot } from './receiveSnapshot';
import { SnapshotTally } from './SnapshotTally';

const OPENING = JSON.stringify({ ...HEAD, tables: { transactions: [] } }).slice(0, -3);
const RUNS = { seed: 7, numRuns: 300 };

function scan(text, step = text.length) {
  const tally = new SnapshotTally();
  for (let at = 0; at < text.length; at += step) tally.write(text.slice(at, at + step));
  return tally.end();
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

test('fields and tables that the server has never heard of pass', async () => {
  const fields = { since: { phones: [[1], { a: [2] }] }, tables: { laterKind: [{ lines: [{ a: [] }] }] } };
  expect(await receive([packed(fields)])).toMatchObject({ ...HEAD, records: 1 });
});

test('a book with the same longest note on every record is not taken for a bomb', async () => {
  const note = 'ক'.repeat(MAX_LENGTH.note);
  const transactions = Array.from({ length: 20_000 }, () => ({ id: randomUUID(), note }));
  expect(await receive([packed({ tables: { transactions } })])).toMatchObject({ records: 20_000 });
});

const LONG_ROW = `{"a":"${'x'.repeat(2e5)}"},`;

test.each([
  ['one endless string', `${OPENING}{"note":"`, 'x', 'A row'],
  ['one endless number', `${OPENING}{"amount":`, '1', 'A row'],
  ['one endless row', `${OPENING}{"lines":[`, '{},', 'A row'],
  ['endless nesting', OPENING, '[', 'A row'],
  ['endless tables', `${OPENING}]`, ',"a":[{}]', 'A row'],
  ['endless space', '{', ' ', '200 times'],
  ['endless short lines', OPENING, '{"id":1},\n', '200 times'],
])('a small file of %s is refused within its first 10 MB', async (_, opening, filler, limit) => {
  const write = vi.spyOn(SnapshotTally.prototype, 'write');
  onTestFinished(() => write.mockRestore());
  await expect(receive(endless(opening, gzipSync(filler.repeat(1e6))))).rejects.toMatchObject({
    code: 'too_large',
    message: expect.stringContaining(limit),
  });
  expect(write.mock.calls.reduce((sum, [text]) => sum + text.length, 0)).toBeLessThan(10e6);
});

test.each([
  ['rows', 1000, '{},'.repeat(1000), '1000 rows'],
  ['compressedBytes', 1e6, LONG_ROW, '1000000 bytes, compressed'],
  ['unpackedBytes', 1e6, LONG_ROW, '1000000 bytes, unpacked'],
])('an endless body is stopped at the limit on %s', async (name, limit, filler, message) => {
  const limits = { ...API_LIMITS };
  onTestFinished(() => void Object.assign(API_LIMITS, limits));
  API_LIMITS[name] = limit;
  await expect(receive(endless(OPENING, gzipSync(filler, { level: 0 })))).rejects.toMatchObject({
    code: 'too_large',
    message: expect.stringContaining(message),
  });
});

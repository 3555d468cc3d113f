import { expect, it } from 'vitest';
import { decodeText, MAX_ROWS, parseRows } from './read';

const read = async (text) => parseRows(await decodeText(Buffer.from(text)), ',', MAX_ROWS);

it.each([
  ['one line of 40 MB', () => 'a,'.repeat(20_000_000), 'import.tooWide'],
  ['10,000 columns', () => `${'a,'.repeat(10_000)}\n`.repeat(2000), 'import.tooWide'],
  ['nothing but line ends', () => '\r'.repeat(40_000_000), 'import.tooLarge'],
])('refuses a file of %s', async (_what, text, key) => {
  await expect(read(text())).rejects.toMatchObject({ key });
});

it('reads a row of 200 columns', async () => {
  expect((await read(`${'a,'.repeat(199)}a\r\n`)).rows[0].cells).toHaveLength(200);
});

it('a long file pauses for the screen, and loses no row and no line number across a pause', async () => {
  const notes = Array.from({ length: 5000 }, (_note, index) => (index % 2 ? `a\n${index}` : `b, ${index}`));
  const pauses = [];
  const text = notes.map((note) => `1,"${note}"\n`).join('');
  const { rows } = await parseRows(text, ',', Infinity, async (done) => void pauses.push(done));
  expect(rows).toEqual(notes.map((note, index) => ({ line: 1 + index + (index >> 1), cells: ['1', note] })));
  expect(pauses.length).toBeGreaterThan(5);
});

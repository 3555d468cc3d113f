import { expect, test } from 'vitest';
import { unwatched } from '#/lib/progress';
import { workbook } from '#testing/workbook';
import { readWorkbook } from './read';

const SHEET = 'xl/worksheets/sheet0.xml';
const cellsOf = async (bytes, sheet) =>
  (await readWorkbook(bytes, sheet, unwatched)).rows.map(({ cells }) => cells);
const withRow = (xml, parts = {}) =>
  workbook(
    { One: [] },
    { [SHEET]: `<x:worksheet><x:sheetData><x:row>${xml}</x:row></x:sheetData></x:worksheet>`, ...parts },
  );

test('cells read as the spreadsheet shows them, and empty ones keep their place', async () => {
  const rows = [[new Date('2026-03-25T21:00Z'), null, 0.1 + 0.2, 1.125, 'Tea & <cake> চা']];
  expect(await cellsOf(workbook({ One: rows }))).toEqual([
    ['2026-03-25', '', '0.3', '1.1250', 'Tea & <cake> চা'],
  ]);
});

test('text in runs, formulas and flags are read, and hints on pronunciation are not', async () => {
  const bytes = withRow(
    '<c t="inlineStr"><is><r><t>Red </t></r><r><t>rice</t></r><rPh><t>kome</t></rPh></is></c>' +
      '<c><f>1+1</f><v>2</v></c><c t="str"><f>A1</f><v>a_x000D_b</v></c><c t="b"><v>1</v></c><c><f>B1</f></c>',
  );
  expect(await cellsOf(bytes)).toEqual([['Red rice', '2', 'a\nb', 'TRUE']]);
});

test('a cell’s format gives its date, its currency and its leading zeros', async () => {
  const codes = ['[$-409]d\\-mmm\\-yy', '#,##0.00\\ [$€-407];[Red]-0', '00000000000', '0 "days"'];
  const bytes = withRow(codes.map((_code, at) => `<c s="${at}"><v>44644</v></c>`).join(''), {
    'xl/workbook.xml': '<workbook><workbookPr date1904="1"/><sheet name="One" r:id="rId0"/></workbook>',
    'xl/styles.xml': `<styleSheet>${codes.map((code, at) => `<numFmt numFmtId="${164 + at}" formatCode='${code}'/>`).join('')}
      <cellStyleXfs><xf numFmtId="0"/></cellStyleXfs>
      <cellXfs>${codes.map((_code, at) => `<xf numFmtId="${164 + at}"/>`).join('')}</cellXfs></styleSheet>`,
  });
  expect(await cellsOf(bytes)).toEqual([['2026-03-25', '44644 €', '00000044644', '44644']]);
});

test('a date typed with a Buddhist year stays a date', async () => {
  expect(await cellsOf(workbook({ One: [[new Date('2569-03-25')]] }))).toEqual([['2569-03-25']]);
});

test('of several sheets, only the chosen one is read', async () => {
  const bytes = workbook({ March: [['a']], 'April & May': [['b']] });
  expect(await readWorkbook(bytes, undefined, unwatched)).toEqual({ sheets: ['March', 'April & May'] });
  expect(await cellsOf(bytes, 1)).toEqual([['b']]);
});

test.each([
  ['a text that never ends', () => withRow(`<c><v>${' '.repeat(5_000_000)}</v></c>`), 'import.tooLarge'],
  [
    'too many rows',
    () => workbook({ One: [] }, { [SHEET]: `<a>${'<row><c><v>1</v></c></row>'.repeat(260_000)}</a>` }),
    'import.tooLarge',
  ],
  ['a cell far to the right', () => withRow('<c r="XFD1"><v>1</v></c>'), 'import.tooWide'],
  ['its second half missing', () => workbook({ One: [['a']] }).subarray(0, 400), 'import.notATable'],
  ['no sheet', () => workbook({}), 'import.notATable'],
])('a workbook with %s is refused', (_name, bytes, key) =>
  expect(cellsOf(bytes())).rejects.toMatchObject({ key }),
);

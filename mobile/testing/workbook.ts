import { strToU8, zipSync } from 'fflate';

/** A `Date` is stored as its day number, in a date's format. */
type Value = string | number | Date | null;

const escaped = (text: string) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

/** An .xlsx file with these sheets, laid out as Excel saves one. `parts` adds or replaces its XML parts. */
export function workbook(sheets: Record<string, Value[][]>, parts: Record<string, string> = {}): Uint8Array {
  const texts: string[] = [];
  function cell(value: Value, column: number, line: number): string {
    const place = `r="${String.fromCharCode(65 + column)}${line}"`;
    if (value === null) return '';
    if (value instanceof Date) return `<c ${place} s="1"><v>${value.getTime() / 86_400_000 + 25_569}</v></c>`;
    if (typeof value === 'number') return `<c ${place}><v>${value}</v></c>`;
    return `<c ${place} t="s"><v>${texts.push(`<si><t>${escaped(value)}</t></si>`) - 1}</v></c>`;
  }
  const rowsOf = (rows: Value[][]) =>
    rows.map(
      (row, at) =>
        `<row r="${at + 1}">${row.map((value, column) => cell(value, column, at + 1)).join('')}</row>`,
    );
  const names = Object.keys(sheets);
  const files = {
    'xl/workbook.xml': `<workbook><sheets>${names.map((name, at) => `<sheet name="${escaped(name)}" r:id="rId${at}"/>`).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${names.map((_name, at) => `<Relationship Id="rId${at}" Target="worksheets/sheet${at}.xml"/>`).join('')}</Relationships>`,
    ...Object.fromEntries(
      Object.values(sheets).map((rows, at) => [
        `xl/worksheets/sheet${at}.xml`,
        `<worksheet><sheetData>${rowsOf(rows).join('')}</sheetData></worksheet>`,
      ]),
    ),
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    'xl/sharedStrings.xml': `<sst>${texts.join('')}</sst>`,
    ...parts,
  };
  return zipSync(Object.fromEntries(Object.entries(files).map(([path, xml]) => [path, strToU8(xml)])));
}

import {
  fileTooLarge,
  MAX_CELLS,
  MAX_COLUMNS,
  MAX_LINE_LENGTH,
  rowCollector,
  rowTooLong,
  type CsvRow,
} from '#/lib/files/csv/read';
import { stepOf, type Progress } from '#/lib/progress';
import { Refusal } from '#/lib/refusal';
import { columnOf, numberCell, numberFormat, textCell, type NumberFormat } from './cells';
import { readParts, type XmlReader } from './parts';

/** As much text as the largest CSV file holds. */
const MOST_LETTERS = 50_000_000;
/** Of the tags that describe sheets and styles. */
const MOST_LISTED = 1_000_000;

/** Gathers the runs of a cell's text, without the hints on how to say it. `take` ends the cell. */
function textRuns() {
  let [text, isHint, letters] = ['', false, 0];
  return {
    open: (name: string) => (isHint ||= name === 'rPh'),
    close(name: string, run: string) {
      if (name === 'rPh') isHint = false;
      if (name !== 't' || isHint) return;
      if ((text += run).length > MAX_LINE_LENGTH) throw rowTooLong();
      if ((letters += run.length + 1) > MOST_LETTERS) throw fileTooLarge();
    },
    take() {
      const whole = textCell(text);
      text = '';
      return whole;
    },
  };
}

/** The sheets that show, and what their cells refer to. */
async function readOutline(bytes: Uint8Array, progress: Progress) {
  const sheets: { name: string; id: string }[] = [];
  const paths = new Map<string | undefined, string | undefined>();
  const codes = new Map<number, string | undefined>();
  const formats: NumberFormat[] = [];
  const texts: string[] = [];
  const runs = textRuns();
  let [from1904, inCellStyles, listed] = [false, false, 0];

  const lists: XmlReader = {
    open(name, attribute) {
      if (listed++ > MOST_LISTED || sheets.length > MAX_COLUMNS) throw fileTooLarge();
      if (name === 'workbookPr') from1904 = ['1', 'true'].includes(attribute('date1904') ?? '');
      if (name === 'sheet' && (attribute('state') ?? 'visible') === 'visible')
        sheets.push({ name: attribute('name') ?? '', id: attribute('id') ?? '' });
      if (name === 'Relationship') paths.set(attribute('Id'), attribute('Target'));
      if (name === 'numFmt' && formats.length === 0)
        codes.set(Number(attribute('numFmtId')), attribute('formatCode'));
      if (name === 'cellXfs') inCellStyles = true;
      if (name !== 'xf' || !inCellStyles) return;
      const id = Number(attribute('numFmtId') ?? 0);
      formats.push(numberFormat(id, codes.get(id)));
    },
    close: (name) => (inCellStyles &&= name !== 'cellXfs'),
  };
  const sharedTexts: XmlReader = {
    open: runs.open,
    close(name, text) {
      runs.close(name, text);
      if (name === 'si' && texts.push(runs.take()) > MAX_CELLS) throw fileTooLarge();
    },
  };
  const readerOf = (path: string) => {
    if (/^xl\/sharedStrings\.xml$/i.test(path)) return sharedTexts;
    return /^xl\/(workbook\.xml|styles\.xml|_rels\/workbook\.xml\.rels)$/i.test(path) ? lists : undefined;
  };
  await readParts(bytes, readerOf, progress);
  const pathOf = (id: string) => `xl/${paths.get(id)?.replace(/^\/?xl\//, '')}`;
  return { sheets: sheets.map(({ name, id }) => ({ name, path: pathOf(id) })), formats, texts, from1904 };
}

function sheetReader({ formats, texts, from1904 }: Awaited<ReturnType<typeof readOutline>>) {
  const { rows, add } = rowCollector();
  const runs = textRuns();
  let cells: string[] = [];
  let [line, column, type, style, value] = [0, -1, '', 0, ''];

  function cellText(): string {
    if (type === 's') return (value && texts[Number(value)]) || '';
    if (type === 'inlineStr') return runs.take();
    if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
    return type === 'n' ? numberCell(value, formats[style], from1904) : textCell(value);
  }

  const reader: XmlReader = {
    open(name, attribute) {
      if (name === 'row') [line, column, cells] = [Number(attribute('r') ?? line + 1), -1, []];
      if (name !== 'c') return void runs.open(name);
      const reference = attribute('r');
      column = reference ? columnOf(reference) : column + 1;
      [type, style, value] = [attribute('t') ?? 'n', Number(attribute('s') ?? 0), ''];
    },
    close(name, text) {
      runs.close(name, text);
      if (name === 'v') value = text;
      if (name === 'row') add(line, cells);
      const cell = name === 'c' && cellText();
      if (!cell) return;
      if (column >= MAX_COLUMNS || cell.length > MAX_LINE_LENGTH) throw rowTooLong();
      while (cells.length < column) cells.push('');
      cells[column] = cell;
    },
  };
  return { reader, rows };
}

/** The names of a workbook's sheets, and the rows of one. With several, there are no rows until one is chosen. */
export async function readWorkbook(
  bytes: Uint8Array,
  chosen: number | undefined,
  progress: Progress,
): Promise<{ sheets: string[]; rows?: CsvRow[] }> {
  const outline = await readOutline(bytes, stepOf(progress, 0, 0.3));
  const sheets = outline.sheets.map(({ name }) => name);
  if (sheets.length === 0) throw new Refusal('import.notATable');
  if (sheets.length > 1 && chosen === undefined) return { sheets };
  const { reader, rows } = sheetReader(outline);
  const wanted = outline.sheets[chosen ?? 0]?.path;
  await readParts(bytes, (path) => (path === wanted ? reader : undefined), stepOf(progress, 0.3, 1));
  return { sheets, rows };
}

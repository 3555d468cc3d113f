import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { Locale } from '#/i18n';
import { sumBy } from '#/lib/lists';
import { inSteps, stepOf, type Progress } from '#/lib/progress';
import { tallestScript } from '#/lib/text/scripts';
import { paper, paperStyles, slipStyles, type SheetSize } from '#/theme/paper';
import { typeMetrics } from '#/theme/type';
import {
  escapeHtml,
  headerBlock,
  joined,
  paragraphs,
  summaryBlock,
  tableFor,
  wordsOf,
  type Block,
} from './blocks';
import { caption, checkLength, type Cell, type Report } from './report';

// iOS prints a table's header only once, however many pages the table runs to. So the pages are cut here,
// and each carries its own header, column titles and number.

/** What a PDF says, before it is laid out. */
export interface Contents {
  locale: Locale;
  title: string;
  fileName: string;
  shop: Cell;
  period: string;
  /** When it was made. */
  made: string;
  /** Each starts a new page. */
  reports: Report[];
}

export interface Pages {
  /** Each page's HTML. */
  sheets: string[];
  /** Every character on the pages, for choosing fonts. */
  text: string;
  leading: number;
  /** Of a receipt. Other sheets are A4. */
  size?: SheetSize;
}

const LEAST_LEADING = 1.5;
/** Android's web view, which prints, loads nothing past 20 MiB of base64. The fonts take their share of that. */
const MOST_BYTES = 12 * 2 ** 20;

export const leadingFor = (text: string): number =>
  Math.max(LEAST_LEADING, typeMetrics('body', tallestScript(text)).leading);

/** Fills one page after another. The first has `taken` less room. */
function cut(blocks: Block[], room: number, taken: number): Block[][] {
  const pages: Block[][] = [[]];
  let used = taken;
  for (const block of blocks) {
    if (used > 0 && used + block.height > room) {
      pages.push([]);
      used = 0;
    }
    pages.at(-1)!.push(block);
    used += block.height;
  }
  return pages;
}

async function pagesOf(
  contents: Contents,
  report: Report,
  rows: Cell[][],
  leading: number,
  progress: Progress,
) {
  const { locale, title, shop, period } = contents;
  const heading: Cell = [{ text: title, variant: 'title' }, ...report.subject, caption(period)];
  const header = wordsOf(shop).length
    ? headerBlock(shop, heading, leading)
    : headerBlock(heading, [], leading);
  const summary = joined(report.summary ? [summaryBlock(report.summary, leading)] : []);
  const everyRow = [report.lead ?? [], ...rows, ...report.totals];
  const table = await tableFor(report.columns, everyRow, leading, stepOf(progress, 0, 0.3));

  const blocks = await inSteps(rows, (cells) => table.row(cells), stepOf(progress, 0.3, 1));
  if (report.empty)
    blocks.unshift(table.notice(locale.t(rows.length ? 'reports.onlyBalances' : 'reports.noRecords')));
  if (report.lead) blocks.unshift(table.row(report.lead));
  // The totals take the last row with them, so that they never stand alone on a page.
  blocks.push(joined([...blocks.splice(-1), ...report.totals.map((cells) => table.row(cells, 'total'))]));

  const room = paper.height - 2 * paper.margin - header.height - table.headHeight;
  return cut(blocks, room, summary.height).map(
    (page, index) => header.html + (index ? '' : summary.html) + table.around(joined(page).html),
  );
}

export async function layOut(contents: Contents, progress: Progress): Promise<Pages> {
  const { locale, title, shop, made, reports } = contents;
  const step = (index: number) =>
    stepOf(progress, index / reports.length / 2, (index + 1) / reports.length / 2);

  const characters = new Set<string>();
  function noted(cells: Cell[]): Cell[] {
    for (const cell of cells)
      for (const { text } of wordsOf(cell)) for (const one of text) characters.add(one);
    return cells;
  }

  noted([[title, made], shop]);
  const worded: Cell[][][] = [];
  for (const { subject, summary, totals, rows } of reports) {
    noted([subject, summary?.headline ?? [], ...totals.flat()]);
    worded.push(await inSteps(rows, (row) => noted(row()), step(worded.length)));
  }
  const text = [...characters].join('');
  const leading = leadingFor(text);

  const bodies: string[] = [];
  for (const [index, report] of reports.entries()) {
    bodies.push(...(await pagesOf(contents, report, worded[index]!, leading, step(reports.length + index))));
  }
  const sheets = bodies.map((body, index) => {
    const number = locale.t('reports.page', { page: index + 1, pages: bodies.length });
    return `<section>${body}<footer>${paragraphs([caption(made), caption(number)])}</footer></section>`;
  });
  const rows = sumBy(reports, (report) => report.rows.length);
  const sizes = await inSteps(sheets, (sheet) => utf8fromStringLoose(sheet).length, stepOf(progress, 1, 1));
  checkLength(rows, Math.floor((rows * MOST_BYTES) / sumBy(sizes, (bytes) => bytes)));
  return { sheets, text, leading };
}

export const previewWidth = ({ width }: SheetSize = paper): number => width + 2 * paper.surround;

/** The document may run no script and fetch nothing. `fonts` is CSS that embeds and selects them. */
export function documentOf(
  { locale, fileName }: Pick<Contents, 'locale' | 'fileName'>,
  { sheets, leading, size }: Pages,
  fonts: string,
): string {
  return `<!doctype html><html lang="${locale.language}" dir="${locale.direction}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
<meta name="viewport" content="width=${previewWidth(size)}">
<meta name="format-detection" content="telephone=no">
<title>${escapeHtml(fileName.replace(/\.pdf$/, ''))}</title>
<style>${fonts}${paperStyles(leading)}${size ? slipStyles(size) : ''}</style></head><body>${sheets.join('\n')}</body></html>`;
}

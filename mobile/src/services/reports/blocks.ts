import { MAX_LENGTH } from '@ledger/shared';
import { sumBy } from '#/lib/lists';
import { inSteps, stepOf, type Progress } from '#/lib/progress';
import { linesFor, widthFor } from '#/lib/text/textRoom';
import { lineHeightOf, paper, paperType } from '#/theme/paper';
import { type Cell, type Column, type Report, type Words } from './report';

/** A part of a page that is never split, and the height that it takes at most. */
export interface Block {
  html: string;
  height: number;
}

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
export const escapeHtml = (text: string): string => text.replace(/[&<>"]/g, (sign) => ENTITIES[sign]!);

const MOST_BREAKS = 4;

/** A short text keeps its lines, as an address must. Past a few they run on, so that no block outgrows a page. */
function byLine(words: Words): Words | Words[] {
  if (!words.text.includes('\n') || words.text.length > MAX_LENGTH.address) return words;
  const lines = words.text.split('\n').filter((line) => line.trim());
  return [...lines.slice(0, MOST_BREAKS), lines.slice(MOST_BREAKS).join(' ')]
    .filter(Boolean)
    .map((text) => ({ ...words, text }));
}

export function wordsOf(cell: Cell): Words[] {
  return cell
    .map((words) => (typeof words === 'string' ? { text: words } : words))
    .filter((words): words is Words => Boolean(words && words.text))
    .flatMap(byLine);
}

function paragraph({ text, variant = 'body', tone, typed }: Words): string {
  const content = typed ? `<bdi>${escapeHtml(text)}</bdi>` : escapeHtml(text);
  const classes = tone ? `${variant} ${tone}` : variant;
  return classes === 'body' ? `<p>${content}</p>` : `<p class="${classes}">${content}</p>`;
}

export const paragraphs = (cell: Cell): string => wordsOf(cell).map(paragraph).join('');

const widthOf = ({ text, variant = 'body' }: Words) => widthFor(text, paperType[variant].size);

const linesOf = ({ text, variant = 'body' }: Words, width: number) =>
  linesFor(text, paperType[variant].size, width);

const heightOf = (cell: Cell, width: number, leading: number) =>
  sumBy(wordsOf(cell), (words) => linesOf(words, width) * lineHeightOf(words.variant ?? 'body', leading));

const { gap, cell: padding } = paper;
const WIDTH = paper.width - 2 * paper.margin;

export function headerBlock(start: Cell, end: Cell, leading: number): Block {
  const half = (WIDTH - gap) / 2;
  return {
    html: `<header><div>${paragraphs(start)}</div><div class="end">${paragraphs(end)}</div></header>`,
    height:
      Math.max(heightOf(start, half, leading), heightOf(end, half, leading)) + 2 * gap + paper.headerRule,
  };
}

export const textBlock = (cell: Cell, width: number, leading: number): Block => ({
  html: paragraphs(cell),
  height: heightOf(cell, width, leading),
});

/** A label with its figure at the other end of the line. */
export function pairBlock([label, value]: [string, string], width: number, leading: number): Block {
  const figure: Words = { text: value, variant: 'strong' };
  const room = Math.max(width - gap - widthOf(figure), 2 * gap);
  return {
    html: `<div class="pair">${paragraphs([label, figure])}</div>`,
    height: heightOf([label], room, leading),
  };
}

export function summaryBlock({ headline, figures }: NonNullable<Report['summary']>, leading: number): Block {
  const half = (WIDTH - 3 * gap) / 2;
  // An amount must not break across lines, so a very long one is set smaller.
  const fitted = wordsOf(headline).map((words): Words =>
    words.variant === 'balance' && widthOf(words) > half ? { ...words, variant: 'title' } : words,
  );
  const pairs = joined(figures.map((figure) => pairBlock(figure, half, leading)));
  return {
    html: `<aside><div>${paragraphs(fitted)}</div><div>${pairs.html}</div></aside>`,
    height: Math.max(heightOf(fitted, half, leading), pairs.height) + 3 * gap,
  };
}

const LEAST_COLUMN = 76;
const WORD_COLUMN = 90;
/** Of the table's width. Past it, dates and figures are set smaller, so that text keeps some room. */
const MOST_FIXED = 0.76;
/** A longer note goes beneath its row, across the page. In its column it could be taller than a page. */
const MOST_LINES = 5;
const CLASSES = { date: ' class="fixed"', word: '', text: '', figure: ' class="fixed end"' };

async function columnWidths(columns: Column[], rows: Cell[][], progress: Progress) {
  const wanted: number[] = [];
  for (const [index, { kind, title }] of columns.entries()) {
    if (kind === 'text' || kind === 'word') {
      wanted.push(kind === 'word' ? WORD_COLUMN : 0);
      continue;
    }
    const titleWords = title.split(' ').map((text) => widthOf({ text, variant: 'label' }));
    let widest = Math.max(LEAST_COLUMN, ...titleWords);
    const widen = (row: Cell[]) => (widest = Math.max(widest, ...wordsOf(row[index] ?? []).map(widthOf)));
    await inSteps(rows, widen, stepOf(progress, index / columns.length, (index + 1) / columns.length));
    wanted.push(widest);
  }
  const room = WIDTH - 2 * padding.across * columns.length;
  const fixed = sumBy(wanted, (width) => width);
  const fit = Math.min(1, (room * MOST_FIXED) / fixed);
  const textWidth = (room - fixed * fit) / wanted.filter((width) => !width).length;
  return { fit, widths: wanted.map((width) => Math.floor(width ? width * fit : textWidth)) };
}

/** Sizes the columns for all of these rows, so that they stand in the same place on every page. */
export async function tableFor(columns: Column[], rows: Cell[][], leading: number, progress: Progress) {
  const { fit, widths } = await columnWidths(columns, rows, progress);
  const frame = 2 * padding.down + padding.rule;

  const across = (cell: Cell, look = ''): Block => ({
    html: `<tr class="${look}"><td colspan="${columns.length}">${paragraphs(cell)}</td></tr>`,
    height: heightOf(cell, WIDTH - 2 * padding.across, leading) + frame,
  });

  function row(cells: Cell[], look = ''): Block {
    const long: Words[] = [];
    let html = '';
    let height = 0;
    // Text that ends a short row takes the columns after it, so that a transfer's amount there is not broken.
    const used = columns[cells.length - 1]?.kind === 'text' ? columns.slice(0, cells.length) : columns;
    used.forEach(({ kind }, index) => {
      const span = index === used.length - 1 ? columns.length - index : 1;
      const width = CLASSES[kind] ? Infinity : sumBy(widths.slice(index, index + span), (one) => one);
      const kept: Words[] = [];
      for (const words of wordsOf(cells[index] ?? []))
        (linesOf(words, width) > MOST_LINES ? long : kept).push(words);
      html += `<td${span > 1 ? ` colspan="${span}"` : CLASSES[kind]}>${paragraphs(kept)}</td>`;
      height = Math.max(height, heightOf(kept, width, leading));
    });
    const block = {
      html: `<tr class="${long.length ? 'continued' : look}">${html}</tr>`,
      height: height + frame,
    };
    return long.length ? joined([block, across(long)]) : block;
  }

  const titles = columns.map(({ title, kind }, index) => {
    const cell: Cell = [{ text: title, variant: 'label' }];
    const style = `width:${widths[index]! + 2 * padding.across}px`;
    return {
      html: `<th style="${style}"${kind === 'figure' ? ' class="end"' : ''}>${paragraphs(cell)}</th>`,
      height: heightOf(cell, widths[index]!, leading),
    };
  });
  const head = `<thead><tr>${titles.map(({ html }) => html).join('')}</tr></thead>`;

  return {
    row,
    notice: (text: string) => across([text], 'none'),
    headHeight: Math.max(...titles.map(({ height }) => height)) + frame,
    around: (body: string) =>
      `<table style="--figures:${fit.toFixed(3)}">${head}<tbody>${body}</tbody></table>`,
  };
}

export const joined = (blocks: Block[]): Block => ({
  html: blocks.map(({ html }) => html).join(''),
  height: sumBy(blocks, ({ height }) => height),
});

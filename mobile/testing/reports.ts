import type { Settings } from '@ledger/shared';
import type { Book } from '#/db/book';
import { unwatched } from '#/lib/progress';
import { wordsOf } from '#/services/reports/blocks';
import { readContents } from '#/services/reports/contents';
import { documentOf, layOut } from '#/services/reports/pages';
import type { Cell, ReportRequest } from '#/services/reports/report';
import { visible } from './locales';
import { payment, sale } from './shop';
import { TEST_SETTINGS } from './sqlite';

/** On 30 June 2026 these leave 250 due, of which 150 is overdue. */
export const ENTRIES = [
  sale(500_00, '2026-03-01'),
  sale(200_00, '2026-05-15'),
  sale(100_00, '2026-06-20'),
  payment(550_00, '2026-06-01'),
];

const textOf = (cell: Cell = []) =>
  visible(
    wordsOf(cell)
      .map(({ text }) => text)
      .join(' '),
  );

/** A report as its reader sees it. */
export async function readReport(book: Book, request: ReportRequest, settings: Partial<Settings> = {}) {
  const contents = await book.read(readContents, { ...TEST_SETTINGS, ...settings }, request);
  const summary = contents.reports[0]?.summary;
  const table = contents.reports.flatMap(({ lead, rows, totals }) => [
    ...(lead ? [lead] : []),
    ...rows.map((row) => row()),
    ...totals,
  ]);
  return {
    ...contents,
    table: table.map((cells) => cells.map((cell) => textOf(cell))),
    headline: textOf(summary?.headline),
    figures: Object.fromEntries(summary?.figures ?? []),
    html: documentOf(contents, await layOut(contents, unwatched), ''),
  };
}

import type { Progress } from '#/lib/progress';
import { printPdf, type Pdf } from '#/platform/files/print';
import { fontFacesFor, fontFamilyFor } from '#/platform/files/printFonts';
import { readBook } from '#/stores/book';
import { currentSettings } from '#/stores/settings';
import { readContents } from './contents';
import { documentOf, layOut } from './pages';
import type { ReportRequest } from './report';

/** Hundreds of pages in a web view would take a cheap phone's memory, on top of what printing takes. */
export const PREVIEW_PAGES = 20;

export interface PreparedReport {
  pages: number;
  /** The HTML of the first pages. */
  preview: string;
  /** Prints every page, once. */
  pdf: () => Promise<Pdf>;
}

export async function prepareReport(request: ReportRequest, progress: Progress): Promise<PreparedReport> {
  const contents = await readBook(readContents, currentSettings(), request);
  const pages = await layOut(contents, progress);
  const fonts = `${await fontFacesFor(pages.text)}html{font-family:${fontFamilyFor(pages.text)}}`;
  let printed: Pdf | undefined;
  return {
    pages: pages.sheets.length,
    preview: documentOf(contents, { ...pages, sheets: pages.sheets.slice(0, PREVIEW_PAGES) }, fonts),
    pdf: async () =>
      (printed ??= await printPdf(
        contents.fileName,
        documentOf(contents, pages, fonts),
        pages.sheets.length,
      )),
  };
}

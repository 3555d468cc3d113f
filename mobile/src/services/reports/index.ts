import type { Owner } from '#/db/shop/lines/read';
import { safeFileName } from '#/lib/files/fileName';
import { stepOf, type Progress } from '#/lib/progress';
import { Refusal } from '#/lib/refusal';
import { today } from '#/lib/time/clock';
import { printPdf, type Pdf } from '#/platform/files/print';
import { fontFacesFor, fontFamilyFor } from '#/platform/files/printFonts';
import { isOnAccount, readCashReceipt, readReceipt } from '#/services/shop/receipt';
import { readBook } from '#/stores/book';
import { currentSettings } from '#/stores/settings';
import { readContents } from './contents';
import { documentOf, layOut, previewWidth, type Contents, type Pages } from './pages';
import { receiptSlip } from './receipt';
import type { ReportRequest } from './report';

/** Hundreds of pages in a web view would take a cheap phone's memory, on top of what printing takes. */
export const PREVIEW_PAGES = 20;

export interface PreparedReport {
  pages: number;
  /** The HTML of the first pages. */
  preview: string;
  previewWidth: number;
  /** Prints every page, once. */
  pdf: () => Promise<Pdf>;
}

export async function prepareReport(request: ReportRequest, progress: Progress): Promise<PreparedReport> {
  const contents = await readBook(readContents, currentSettings(), request, stepOf(progress, 0, 0));
  return prepared(contents, await layOut(contents, progress));
}

export async function prepareReceipt(of: Owner): Promise<PreparedReport> {
  const receipt =
    'entryId' in of
      ? await readBook(readReceipt, currentSettings(), of.entryId, today())
      : await readBook(readCashReceipt, currentSettings(), of.transactionId);
  if (!receipt) throw new Refusal('error.recordGone');
  const fileName = safeFileName(
    `${receipt.title} ${isOnAccount(receipt) ? receipt.customer.name : ''}`,
    'pdf',
  );
  return prepared({ locale: receipt.locale, fileName }, receiptSlip(receipt, currentSettings()));
}

async function prepared(
  contents: Pick<Contents, 'locale' | 'fileName'>,
  pages: Pages,
): Promise<PreparedReport> {
  const fonts = `${await fontFacesFor(pages.text)}html{font-family:${fontFamilyFor(pages.text)}}`;
  let printed: Pdf | undefined;
  return {
    pages: pages.sheets.length,
    preview: documentOf(contents, { ...pages, sheets: pages.sheets.slice(0, PREVIEW_PAGES) }, fonts),
    previewWidth: previewWidth(pages.size),
    pdf: async () =>
      (printed ??= await printPdf(
        contents.fileName,
        documentOf(contents, pages, fonts),
        pages.sheets.length,
        pages.size,
      )),
  };
}

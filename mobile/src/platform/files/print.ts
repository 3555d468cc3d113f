import { printToFileAsync } from 'expo-print';
import { Refusal } from '#/lib/refusal';
import { saveFile, shareFile } from './files';

export interface Pdf {
  share: () => Promise<void>;
  /** False when no file is known to have been saved. */
  save: (folderHint: string) => Promise<boolean>;
}

/** In points. */
const A4 = { width: 595, height: 842 };
const POINTS_PER_PIXEL = 0.75;
const WAIT_MS = { first: 15_000, perPage: 500 };

/** On Android nothing holds on to the web view that prints. If it is collected, its job never answers. */
async function printedFile(html: string, pages: number, size: typeof A4): Promise<string> {
  // A job that was only slow still counts.
  const jobs = [];
  while (jobs.length < 2) {
    // Android would enlarge the text by the phone's own setting, and every page would run over.
    jobs.push(printToFileAsync({ html, ...size, textZoom: 100 }));
    let timer: ReturnType<typeof setTimeout>;
    const late = new Promise<void>(
      (end) => (timer = setTimeout(end, WAIT_MS.first + pages * WAIT_MS.perPage)),
    );
    const printed = await Promise.race([...jobs, late]).finally(() => clearTimeout(timer));
    if (printed) return printed.uri;
  }
  throw new Refusal('reports.printTimedOut');
}

/** `sheet` is in CSS pixels. */
export async function printPdf(name: string, html: string, pages: number, sheet?: typeof A4): Promise<Pdf> {
  const inPoints = (pixels: number) => Math.ceil(pixels * POINTS_PER_PIXEL);
  const size = sheet ? { width: inPoints(sheet.width), height: inPoints(sheet.height) } : A4;
  const file = { name, mimeType: 'application/pdf', content: await printedFile(html, pages, size) };
  return { share: () => shareFile(file), save: (folderHint) => saveFile(file, folderHint) };
}

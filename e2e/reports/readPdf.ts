import { getDocumentProxy } from 'unpdf';
import { visible } from '#testing/locales';

/** Letters that a font joins or reorders, as in Arabic and Bengali, are not read back. Their digits are. */
export interface Pdf {
  /** Each page's text, line by line, with one space between cells. */
  pages: string[];
  /** Where each run of words starts, in points from the left edge, on each page. */
  words: { text: string; left: number }[][];
  fonts: string[];
  /** Each page's width and height, in whole points. */
  sizes: number[][];
}

type Run = { text: string } & Record<'left' | 'right' | 'baseline', number>;

/** In points: less than a space, and more than rounding. */
const GAP = 1;

function textOf(runs: Run[]): string {
  const lines: Run[][] = [];
  for (const run of [...runs].sort((a, b) => b.baseline - a.baseline)) {
    const line = lines.at(-1);
    if (line && line[0]!.baseline - run.baseline < GAP) line.push(run);
    else lines.push([run]);
  }
  const spaced = (run: Run, index: number, line: Run[]) =>
    index > 0 && run.left - line[index - 1]!.right > GAP ? ` ${run.text}` : run.text;
  return lines
    .map((line) =>
      line
        .sort((a, b) => a.left - b.left)
        .map(spaced)
        .join(''),
    )
    .join('\n');
}

export async function readPdf(file: Buffer): Promise<Pdf> {
  const document = await getDocumentProxy(new Uint8Array(file));
  const [words, sizes]: [Run[][], number[][]] = [[], []];
  for (let number = 1; number <= document.numPages; number++) {
    const page = await document.getPage(number);
    const { items } = await page.getTextContent();
    const runs = items
      .filter((item) => 'str' in item)
      .map(({ str, width, transform: [, , , , left, baseline] }) => {
        return { text: visible(str).trim(), left, right: left + width, baseline };
      });
    words.push(runs.filter(({ text }) => text));
    sizes.push(page.view.slice(2).map(Math.round));
  }
  await document.destroy();
  // Chromium leaves the fonts' descriptions uncompressed.
  const fonts = file.toString('latin1').match(/(?<=\/FontName \/\w+\+)\w+/g);
  return { pages: words.map(textOf), words, sizes, fonts: [...new Set(fonts)].sort() };
}

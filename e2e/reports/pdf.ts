import { execFileSync } from 'node:child_process';
import { visible } from '#testing/locales';
import { expect, test, type App } from '../app';

/** The HTML that a tap on Share gives to the browser's print dialog. */
async function printedHtml(app: App): Promise<string> {
  const printed = await app.page.evaluateHandle(() => ({
    html: new Promise<string>((resolve) => {
      const catchPrint = ({ target }: Event) => {
        if (target instanceof HTMLIFrameElement) target.contentWindow!.print = () => resolve(target.srcdoc);
      };
      document.addEventListener('load', catchPrint, true);
    }),
  }));
  await app.tap('reports.share');
  return printed.evaluate(({ html }) => html);
}

export interface Pdf {
  /** Each page's text, line by line, with one space between cells. */
  pages: string[];
  /** Where each word starts, in points from the left edge, on each page. */
  words: { text: string; left: number }[][];
  fonts: string[];
}

/** Has Chromium print the report on screen, checks that no page ran over or is blank, and reads the file back. */
export async function sharePdf(app: App, name = 'report'): Promise<Pdf> {
  const html = await printedHtml(app);
  const path = test.info().outputPath(`${name}.pdf`);
  const printer = await app.page.context().newPage();
  await printer.setContent(html);
  await printer.pdf({ path, preferCSSPageSize: true });
  const cramped = await printer.$$eval('td, th, header div, aside div', (boxes) =>
    boxes.filter((box) => box.scrollWidth > box.clientWidth).map((box) => box.textContent),
  );
  await printer.close();

  const read = (tool: string, ...args: string[]) =>
    execFileSync(tool, args, { encoding: 'utf8', maxBuffer: Infinity });
  const pages = read('pdftotext', '-layout', path, '-').split('\f').slice(0, -1);
  expect(read('pdfinfo', path)).toMatch(/Page size:.*\(A4\)/);
  expect(pages.length, 'printed pages').toBe(html.split('<section>').length - 1);
  expect(cramped).toEqual([]);

  const tidy = (line: string) => visible(line).replace(/ +/g, ' ').trim();
  return {
    pages: pages.map((page) => page.split('\n').map(tidy).filter(Boolean).join('\n')),
    words: read('pdftotext', '-bbox', path, '-')
      .split('<page ')
      .slice(1)
      .map((page) =>
        [...page.matchAll(/xMin="([\d.]+)"[^>]*>([^<]*)/g)].map(([, left, text]) => ({
          text: text!,
          left: Number(left),
        })),
      ),
    fonts: [...new Set(read('pdffonts', path).match(/(?<=\+)\w+/g))].sort(),
  };
}

import { expect, test, type App } from '../app';
import { readPdf, type Pdf } from './readPdf';

const A4 = [595, 842];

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

/** Has Chromium print the report on screen, checks that no page ran over or is blank, and reads the file back. */
export async function sharePdf(app: App, name = 'report', width = A4[0]): Promise<Pdf> {
  const html = await printedHtml(app);
  const path = test.info().outputPath(`${name}.pdf`);
  const printer = await app.page.context().newPage();
  await printer.setContent(html);
  const file = await printer.pdf({ path, preferCSSPageSize: true });
  const cramped = await printer.$$eval('td, th, header div, aside div', (boxes) =>
    boxes.filter((box) => box.scrollWidth > box.clientWidth).map((box) => box.textContent),
  );
  await printer.close();

  const pdf = await readPdf(file);
  expect(pdf.sizes).toEqual(pdf.pages.map(() => (width === A4[0] ? A4 : [width, expect.any(Number)])));
  expect(pdf.pages.length, 'printed pages').toBe(html.split('<section>').length - 1);
  expect(cramped).toEqual([]);
  return pdf;
}

import type * as Phone from './print';

const FRAME_ID = 'printed-report';

/** A browser makes a PDF only in its print dialog, so Share and Save both open that. */
export const printPdf: typeof Phone.printPdf = async (_name, html) => {
  async function share() {
    // Some browsers return from print() while the dialog is open, so a frame stays until it has closed.
    document.getElementById(FRAME_ID)?.remove();
    const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    const page = frame.contentWindow!;
    await Promise.all([...page.document.fonts].map((face) => face.load()));
    page.onafterprint = () => setTimeout(() => frame.remove());
    page.print();
  }
  return { share, save: () => share().then(() => false) };
};

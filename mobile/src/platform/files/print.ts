import { printToFileAsync } from 'expo-print';
import { saveFile, shareFile } from './files';

export interface Pdf {
  share: () => Promise<void>;
  /** False when no file is known to have been saved. */
  save: () => Promise<boolean>;
}

/** In points. */
const A4 = { width: 595, height: 842 };

export async function printPdf(name: string, html: string): Promise<Pdf> {
  // Android would enlarge the text by the phone's own setting, and every page would run over.
  const { uri } = await printToFileAsync({ html, ...A4, textZoom: 100 });
  const file = { name, mimeType: 'application/pdf', content: uri };
  return { share: () => shareFile(file), save: () => saveFile(file) };
}

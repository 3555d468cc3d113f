import type { Book } from '#/db/book';
import { loadLocale, type LocaleSettings } from '#/i18n';
import type { ImportKind } from '#/lib/files/import/fields';
import type { Answers } from '#/lib/files/import/questions';
import { unwatched } from '#/lib/progress';
import { exportCsv, type ExportKind } from '#/services/files/csvExport';
import { openImportFile, type Opening } from '#/services/files/import/file';
import { previewImport } from '#/services/files/import/preview';
import { storeImport } from '#/services/files/import/store';
import { localeSettings } from './locales';

interface Options extends Partial<Answers>, Pick<Opening, 'sheet' | 'encoding'> {
  kind?: ImportKind;
  settings?: LocaleSettings;
}

/** Takes a CSV file or a workbook as the screen does, with these answers, up to its preview or its first question. */
export async function previewCsv(book: Book, content: string | Uint8Array, options: Options = {}) {
  const { kind = 'transactions', settings = localeSettings('en'), sheet, encoding, ...given } = options;
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const picked = { name: 'book.csv', size: bytes.length, bytes: async () => bytes };
  const opened = await book.read(openImportFile, { picked, kind, sheet, encoding }, settings);
  if ('about' in opened) return { question: opened };
  const [file, locale] = [
    { ...opened, answers: { ...opened.answers, ...given } },
    await loadLocale(settings),
  ];
  const preview = await book.read(previewImport, file, locale, unwatched);
  return 'about' in preview ? { question: preview, file } : { preview, file, locale };
}

/** Imports a file with the columns that its header suggests. Throws if it raises a question not answered here. */
export async function importCsv(book: Book, content: string | Uint8Array, options: Options = {}) {
  const { question, preview, file, locale } = await previewCsv(book, content, options);
  if (!preview) throw new Error(`The file raises a question: ${JSON.stringify(question)}`);
  await book.write(storeImport, file, preview, locale, unwatched);
  return preview;
}

export async function exportedCsv(
  book: Book,
  kind: ExportKind,
  settings = localeSettings('en'),
  filter = {},
) {
  return book.read(exportCsv, kind, { locale: await loadLocale(settings), filter, progress: unwatched });
}

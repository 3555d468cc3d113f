import type { Book } from '#/db/book';
import { loadLocale, type LocaleSettings } from '#/i18n';
import type { ImportKind } from '#/lib/files/import/fields';
import { examine } from '#/lib/files/import/questions';
import { unwatched } from '#/lib/progress';
import { exportCsv, type ExportKind } from '#/services/files/csvExport';
import { openImportFile } from '#/services/files/import/file';
import { previewImport, type Choices } from '#/services/files/import/preview';
import { storeImport } from '#/services/files/import/store';
import { localeSettings } from './locales';

interface Options extends Partial<Choices> {
  kind?: ImportKind;
  settings?: LocaleSettings;
}

/** Opens a file as the screen does, up to what it would ask. */
export async function openCsv(content: string | Uint8Array, { kind, settings, ...given }: Options = {}) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const picked = { name: 'book.csv', size: bytes.length, bytes: async () => bytes };
  const file = await openImportFile(picked, kind ?? 'transactions', settings ?? localeSettings('en'));
  const findings = await examine(
    file.table,
    given.columns ?? file.proposal.columns,
    file.vocabulary,
    unwatched,
  );
  return { file, answers: { ...file.proposal, ...findings, keepRepeats: false, ...given } };
}

/** Imports a file with the columns that its header suggests. Throws if it raises a question not answered here. */
export async function importCsv(book: Book, content: string | Uint8Array, options: Options = {}) {
  const { file, answers } = await openCsv(content, options);
  const { order, decimal, direction } = answers;
  if (typeof order !== 'string' || typeof decimal !== 'string' || !direction)
    throw new Error(`The file raises a question: ${JSON.stringify({ order, decimal, direction })}`);
  const locale = await loadLocale(options.settings ?? localeSettings('en'));
  const preview = await book.read(
    previewImport,
    file,
    { ...answers, order, decimal, direction },
    locale,
    unwatched,
  );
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

import type { LocaleSettings } from '#/i18n';
import { importVocabulary } from '#/i18n/vocabulary/import';
import { checkFileSize, decodeText } from '#/lib/files/csv/read';
import type { Columns, ImportKind } from '#/lib/files/import/fields';
import { currencyReader } from '#/lib/files/import/money';
import { currencyInHeader, matchColumns, readTable, type Table } from '#/lib/files/import/table';
import type { Vocabulary } from '#/lib/files/import/words';
import { today } from '#/lib/time/clock';
import type { PickedFile } from '#/platform/files/files';

export interface ImportFile {
  kind: ImportKind;
  name: string;
  table: Table;
  vocabulary: Vocabulary;
  /** What the header suggests, for the user to confirm or change. */
  proposal: { columns: Columns; currency: string };
}

export async function openImportFile(
  picked: PickedFile,
  kind: ImportKind,
  settings: LocaleSettings,
): Promise<ImportFile> {
  checkFileSize(picked.size);
  const vocabulary = await importVocabulary(settings, today());
  const table = readTable(await decodeText(await picked.bytes()), kind, vocabulary);
  const columns = matchColumns(table, kind, vocabulary);
  const moneyHeader = table.header[columns.amount ?? columns.debit ?? columns.credit ?? columns.due ?? -1];
  const signed = currencyReader(vocabulary)(
    /\p{Sc}/u.exec(moneyHeader ?? '')?.[0] ?? '',
    settings.defaultCurrency,
  );
  const currency =
    currencyInHeader(moneyHeader) ?? (typeof signed === 'string' ? signed : settings.defaultCurrency);
  return { kind, name: picked.name, table, vocabulary, proposal: { columns, currency } };
}

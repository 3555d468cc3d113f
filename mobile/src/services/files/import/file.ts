import type { Db } from '#/db/book';
import { knownLayouts, type KnownLayout } from '#/db/files/answers';
import { firstWallet, listWallets } from '#/db/money/wallets';
import type { LocaleSettings } from '#/i18n';
import { importVocabulary } from '#/i18n/vocabulary/import';
import { encodingSamples, isGarbled, type EncodingSample } from '#/lib/files/csv/encodings';
import { checkFileSize, decodeText, HEAD_ROWS } from '#/lib/files/csv/read';
import { formatOf } from '#/lib/files/format';
import { matchColumns } from '#/lib/files/import/columns';
import type { Columns, ImportKind } from '#/lib/files/import/fields';
import { currencyReader } from '#/lib/files/import/money';
import type { Answers } from '#/lib/files/import/questions';
import type { Source } from '#/lib/files/import/rows';
import { csvTable, currencyInHeader, sheetTable } from '#/lib/files/import/table';
import { stepOf, unwatched, type Progress } from '#/lib/progress';
import { Refusal } from '#/lib/refusal';
import { fold } from '#/lib/text/fold';
import { today } from '#/lib/time/clock';
import type { PickedFile } from '#/platform/files/files';

/** A picked file, and what she has said about how to open it. */
export interface Opening {
  picked: PickedFile;
  kind: ImportKind;
  sheet?: number;
  encoding?: string;
}

/** Its `answers` start as a proposal, for her to confirm or change. */
export interface ImportFile extends Source {
  opening: Opening;
  format: 'csv' | 'xlsx';
  /** Shared by files with these headers. One without a header has none. */
  layoutKey: string | undefined;
  isRemembered: boolean;
}

/** What must be answered before there is a table. */
export type OpeningQuestion =
  { about: 'sheet'; sheets: string[] } | { about: 'encoding'; samples: EncodingSample[] };

type Read = Pick<ImportFile, 'opening' | 'format' | 'table' | 'vocabulary'>;

const HEAD_LENGTH = 5000;

const layoutKeyOf = ({ opening, table: { header } }: Read) =>
  header.some(Boolean) ? [opening.kind, ...header.map(fold)].join('|') : undefined;

async function readSheet(
  bytes: Uint8Array,
  opening: Opening,
  settings: LocaleSettings,
  progress: Progress,
): Promise<Read | OpeningQuestion> {
  const { readWorkbook } = await import('#/lib/files/xlsx/read');
  const { sheets, rows } = await readWorkbook(bytes, opening.sheet, progress);
  if (!rows) return { about: 'sheet', sheets };
  const vocabulary = await importVocabulary(
    settings,
    today(),
    rows.slice(0, HEAD_ROWS).flatMap(({ cells }) => cells),
  );
  return { opening, format: 'xlsx', vocabulary, table: sheetTable(rows, opening.kind, vocabulary) };
}

async function readText(
  bytes: Uint8Array,
  opening: Opening,
  settings: LocaleSettings,
  known: KnownLayout[],
  progress: Progress,
): Promise<Read | OpeningQuestion> {
  async function tableIn(text: string, encoding: string | undefined): Promise<Read> {
    const vocabulary = await importVocabulary(
      settings,
      today(),
      text.slice(0, HEAD_LENGTH).split(/[,;\t|\n]/),
    );
    return {
      opening: { ...opening, encoding },
      format: 'csv',
      vocabulary,
      table: await csvTable(text, opening.kind, vocabulary, stepOf(progress, 0.2, 1)),
    };
  }
  const text = await decodeText(bytes, opening.encoding, stepOf(progress, 0, 0.2));
  if (opening.encoding || !isGarbled(text)) return tableIn(text, opening.encoding);

  for (const encoding of new Set(known.flatMap((layout) => layout.encoding ?? []))) {
    const read = await decodeText(bytes, encoding, stepOf(progress, 0, 0.2))
      .then((it) => tableIn(it, encoding))
      .catch(() => undefined);
    if (read && known.some((it) => it.encoding === encoding && it.key === layoutKeyOf(read))) return read;
  }
  return { about: 'encoding', samples: await encodingSamples(bytes, settings.language) };
}

function currencyOf(
  { table, vocabulary }: Read,
  { amount, debit, credit, due, price }: Columns,
  usual: string,
): string {
  const name = table.header[amount ?? debit ?? credit ?? due ?? price ?? -1] ?? '';
  const signed = currencyReader(vocabulary)(/\p{Sc}/u.exec(name)?.[0] ?? '', usual);
  return currencyInHeader(name) ?? (typeof signed === 'string' ? signed : usual);
}

/** What the header suggests. */
export async function proposalFor(db: Db, read: Read, settings: LocaleSettings): Promise<Answers> {
  const columns = matchColumns(read.table, read.opening.kind, read.vocabulary);
  return {
    columns,
    currency: currencyOf(read, columns, settings.defaultCurrency),
    walletId: (await firstWallet(db)).id,
    party: 'customer',
    meanings: {},
    passed: [],
    keepRepeats: false,
    chosen: {},
  };
}

export async function openImportFile(
  db: Db,
  opening: Opening,
  settings: LocaleSettings,
  progress: Progress = unwatched,
): Promise<ImportFile | OpeningQuestion> {
  const { picked, kind } = opening;
  checkFileSize(picked.size);
  const [bytes, known] = [await picked.bytes(), await knownLayouts(db)];
  const read = await (formatOf(bytes) === 'xlsx'
    ? readSheet(bytes, opening, settings, progress)
    : readText(bytes, opening, settings, known, progress));
  if ('about' in read) return read;

  const exported = read.vocabulary.exportWith(read.table.header);
  if (exported === 'entries') throw new Refusal('import.isEntries');
  if (exported && exported !== kind)
    throw new Refusal(exported === 'customers' ? 'import.isCustomers' : 'import.isTransactions');

  const layoutKey = layoutKeyOf(read);
  const proposal = await proposalFor(db, read, settings);
  const earlier = known.find(({ key }) => key === layoutKey)?.answers;
  const wallet = (await listWallets(db)).find(({ id, archived }) => id === earlier?.walletId && !archived);
  const answers = { ...proposal, ...earlier, walletId: wallet?.id ?? proposal.walletId };
  return { ...read, kind, isOwn: !!exported, layoutKey, answers, isRemembered: !!earlier };
}

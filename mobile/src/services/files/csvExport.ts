import { PARTIES } from '@ledger/shared';
import type { Db, Page } from '#/db/book';
import { storedParties } from '#/db/files/compared';
import { unpaidParts } from '#/db/files/unpaid';
import { findRows, type RowOf } from '#/db/history/rows';
import { totalsOf } from '#/db/history/totals';
import { listCategories } from '#/db/money/categories';
import { listWallets } from '#/db/money/wallets';
import type { DateCursor } from '#/db/paging';
import { listProjects } from '#/db/projects/projects';
import { listCustomers } from '#/db/shop/customers';
import type { Locale } from '#/i18n';
import { categoryName } from '#/i18n/names/money';
import { MEANING_NAMES } from '#/i18n/names/files';
import { entryName } from '#/i18n/names/shop';
import { forParty } from '#/i18n/names/suppliers';
import { walletName } from '#/i18n/names/wallets';
import { csvBytes, csvLines, type Cell } from '#/lib/files/csv/write';
import { EXPORTED_FIELDS, FIELD_NAMES, type Field } from '#/lib/files/import/fields';
import { unpaidText } from '#/lib/files/import/lists/unpaid';
import { PARTY_OF, type Scope, type HistoryFilter } from '#/lib/history/filter';
import { sumBy } from '#/lib/lists';
import { MONEY } from '#/lib/money/figures';
import type { Progress } from '#/lib/progress';
import { TRADE } from '#/lib/shop/figures';
import { today } from '#/lib/time/clock';

export type ExportKind = Scope | 'customers';

interface Job {
  locale: Locale;
  filter: HistoryFilter;
  progress: Progress;
}

const ROWS_PER_PAGE = 1000;

const WALLET_FIELDS: Field[] = ['wallet', 'otherWallet'];

const headerOf = ({ t }: Locale, fields: Field[]) => fields.map((field) => t(FIELD_NAMES[field]));

export async function countExported(db: Db, kind: ExportKind, filter: HistoryFilter): Promise<number> {
  if (kind === 'customers') return (await storedParties(db)).length;
  return sumBy(await totalsOf(db, kind, filter), ({ count }) => count);
}

async function bookLines<Name extends Scope>(
  db: Db,
  scope: Name,
  { locale, filter, progress }: Job,
  header: string[],
  cellsOf: (row: RowOf[Name]) => Cell[],
): Promise<Uint8Array[]> {
  const { decimal } = locale.numberStyle;
  const count = await countExported(db, scope, filter);
  const lines = [csvLines([header], decimal)];
  let after: DateCursor | null = null;
  do {
    await progress(((lines.length - 1) * ROWS_PER_PAGE) / (count || 1));
    const paging = { after, size: ROWS_PER_PAGE, oldestFirst: true, bothSides: true };
    const page: Page<RowOf[Name], DateCursor> = await findRows(db, scope, filter, paging);
    lines.push(csvLines(page.rows.map(cellsOf), decimal));
    after = page.next;
  } while (after);
  return lines;
}

async function transactionLines(
  db: Db,
  job: Job,
  scope: 'personal' | 'cash' = 'personal',
): Promise<Uint8Array[]> {
  const { locale } = job;
  const names = new Map<string | null, string>([
    ...(await listCategories(db)).map((category) => [category.id, categoryName(locale, category)] as const),
    ...(await listProjects(db)).map(({ id, name }) => [id, name] as const),
  ]);
  const wallets = await listWallets(db);
  // A shop's wallet always says so, or an import would take its money for her own.
  for (const wallet of wallets) {
    const name = walletName(locale, wallet);
    names.set(wallet.id, wallet.scope === 'business' ? locale.t('wallet.ofShop', { name }) : name);
  }
  const nameOf = (id: string | null = null) => names.get(id) ?? '';
  const hasWallets = wallets.length > 1;
  const header = headerOf(locale, [...EXPORTED_FIELDS.transactions, ...(hasWallets ? WALLET_FIELDS : [])]);
  return bookLines(db, scope, job, header, (row) => [
    row.date,
    locale.t(MEANING_NAMES[row.opening ? 'opening' : (row.mark ?? row.type)]),
    MONEY.effectOf(row),
    row.currency,
    nameOf(row.categoryId),
    nameOf(row.projectId),
    row.note,
    ...(hasWallets ? [nameOf(row.walletId), nameOf(row.other?.walletId)] : []),
  ]);
}

const entryLines =
  (scope: 'business' | 'suppliers') =>
  (db: Db, job: Job): Promise<Uint8Array[]> => {
    const locale = forParty(job.locale, PARTY_OF[scope]);
    const { t } = locale;
    const header = [
      t('common.date'),
      t('ledger.customer'),
      t('common.type'),
      t('common.amount'),
      t('common.currency'),
      t('export.promised'),
      t('common.note'),
    ];
    return bookLines(db, scope, job, header, (row) => [
      row.date,
      row.customerName,
      entryName(locale, row),
      TRADE.effectOf(row),
      row.currency,
      row.promisedDate ?? '',
      row.description,
    ]);
  };

async function customerLines(db: Db, { locale }: Job): Promise<Uint8Array[]> {
  const unpaid = await unpaidParts(db, today());
  const rows: Cell[][] = [headerOf(locale, [...EXPORTED_FIELDS.customers, 'type', 'unpaid'])];
  for (const party of PARTIES)
    for (const { id, name, phone, balance, currency, note } of await listCustomers(db, party))
      rows.push([
        name,
        // A spreadsheet would take bare digits for a number, and drop the leading zero.
        phone?.replace(/^(?=\d+$)/, "'") ?? '',
        balance,
        currency,
        note ?? '',
        locale.t(MEANING_NAMES[party]),
        unpaidText(unpaid.get(id) ?? []),
      ]);
  return [csvLines(rows, locale.numberStyle.decimal)];
}

const LINES = {
  personal: transactionLines,
  cash: (db: Db, job: Job) => transactionLines(db, job, 'cash'),
  business: entryLines('business'),
  suppliers: entryLines('suppliers'),
  customers: customerLines,
};

/** Run as one job of the book, so that a save made meanwhile is wholly in the file or not at all. */
export async function exportCsv(db: Db, kind: ExportKind, job: Job): Promise<Uint8Array> {
  return csvBytes(await LINES[kind](db, job));
}

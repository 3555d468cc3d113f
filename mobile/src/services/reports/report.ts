import type { Db } from '#/db/book';
import type { Locale } from '#/i18n';
import type { HistoryFilter, Scope } from '#/lib/history/filter';
import { Refusal } from '#/lib/refusal';
import type { Day, Period } from '#/lib/time/days';
import type { PaperTone, PaperVariant } from '#/theme/paper';

export const REPORT_TYPES = [
  'transactions',
  'statement',
  'ledger',
  'suppliers',
  'profit',
  'stock',
  'projects',
  'budgets',
] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

export interface ReportRequest {
  /** Lists of the shop's records are made only from History. */
  type: ReportType | 'entries' | 'supplierEntries' | 'shopTransactions' | 'months';
  period: Period;
  /** Left out, each currency that has records gets its own pages. A statement is in its customer's. */
  currency?: string;
  customerId?: string;
  /** What History lists, and the same in the words of its chips. */
  filter?: HistoryFilter;
  chips?: string[];
  /** Of the table by month. */
  book?: Scope;
}

/** One paragraph of plain text. It is escaped in one place, when it becomes HTML. */
export interface Words {
  text: string;
  variant?: PaperVariant;
  tone?: PaperTone;
  /** The user wrote it, so it may run in either direction. */
  typed?: boolean;
}

/** Paragraphs, one beneath the other. Those without text are left out. */
export type Cell = (Words | string | false | null | undefined)[];

export interface Column {
  title: string;
  /** Dates and figures never wrap. A column of words is narrow, and text takes the room that is left. */
  kind: 'date' | 'figure' | 'word' | 'text';
}

/** A report in one currency, as data. */
export interface Report {
  /** Whom or what it is about, beneath the title on every page. */
  subject: Cell;
  /** The figure that the reader looks for, and those that it comes from. */
  summary?: { headline: Cell; figures: [label: string, value: string][] };
  columns: Column[];
  /** Stands above the records: a balance brought forward. */
  lead?: Cell[];
  /** Functions, so that a long report is put into words a part at a time. */
  rows: (() => Cell[])[];
  totals: Cell[][];
  /** The period has no records, although balances may still be listed. */
  empty: boolean;
}

export interface ReportScope {
  locale: Locale;
  period: Period;
  currency: string;
  /** Each other currency has pages of its own. */
  amongOthers?: boolean;
  today: Day;
  filter?: HistoryFilter;
  book?: Scope;
}

export type ReportReader = (db: Db, scope: ReportScope) => Promise<Report>;

export const typed = (text: string | null, variant?: PaperVariant): Words => ({
  text: text ?? '',
  variant,
  typed: true,
});
export const strong = (text: string, tone?: PaperTone): Words => ({ text, variant: 'strong', tone });
export const caption = (text: string, tone?: PaperTone): Words => ({ text, variant: 'caption', tone });

export const headline = (label: string, text: string, tone?: PaperTone): Cell => [
  { text: label, variant: 'label' },
  { text, variant: 'balance', tone },
];

export const currencySubject = ({ locale, currency }: ReportScope): Cell => [
  strong(locale.t('reports.currency', { name: locale.currencyName(currency), code: currency })),
];

export const MOST_ROWS = 20_000;

export function checkLength(rows: number, limit = MOST_ROWS): void {
  if (rows > limit) throw new Refusal('reports.tooLong', { rows, limit });
}

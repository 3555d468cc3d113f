import type { Settings } from '@ledger/shared';
import type { Db } from '#/db/book';
import { everyCurrency } from '#/db/currencies';
import { getCustomer } from '#/db/shop/customers';
import { loadLocale, type Locale, type MessageKey } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import { forParty } from '#/i18n/names/suppliers';
import { safeFileName } from '#/lib/files/fileName';
import { sumBy } from '#/lib/lists';
import { unwatched } from '#/lib/progress';
import { Refusal } from '#/lib/refusal';
import { now, today } from '#/lib/time/clock';
import { ALL_TIME, monthInFigures, monthOf, monthPeriod, type Period } from '#/lib/time/days';
import { customerLocale } from '#/services/shop/customerLocale';
import { budgetsReport } from './budgets';
import { entriesReport } from './entries';
import { ledgerReport } from './ledger';
import { linedUp } from './linedUp';
import { halfYearReports } from './months/pdf';
import type { Contents } from './pages';
import { profitReport } from './profit';
import { projectsReport } from './projects';
import { checkLength, typed, type Report, type ReportReader, type ReportRequest } from './report';
import { statementReport } from './statement';
import { stockReport } from './stock';
import { transactionsReport } from './transactions';

export const REPORT_TITLES: Record<ReportRequest['type'], MessageKey> = {
  entries: 'export.entries',
  supplierEntries: 'suppliers.entries',
  transactions: 'reports.transactions',
  statement: 'reports.statement',
  ledger: 'reports.ledger',
  suppliers: 'suppliers.summary',
  shopTransactions: 'cash.records',
  profit: 'profit.shop',
  stock: 'reports.stock',
  projects: 'reports.projects',
  budgets: 'reports.budgets',
  months: 'trends.table',
};

const READERS: Record<Exclude<ReportRequest['type'], 'statement'>, ReportReader | ReportReader[]> = {
  entries: entriesReport('business'),
  supplierEntries: entriesReport('suppliers'),
  transactions: transactionsReport('personal'),
  shopTransactions: transactionsReport('cash'),
  profit: profitReport,
  ledger: ledgerReport('customer'),
  suppliers: ledgerReport('supplier'),
  stock: stockReport,
  projects: projectsReport,
  budgets: budgetsReport,
  months: halfYearReports,
};

function periodText({ t, day, period }: Locale, { from, to }: Period): string {
  if (from === ALL_TIME.from)
    return to === ALL_TIME.to ? t('history.allTime') : t('reports.until', { date: day(to) });
  return to === ALL_TIME.to ? t('reports.since', { date: day(from) }) : period({ from, to });
}

function periodInName({ from, to }: Period): string {
  const month = monthPeriod(monthOf(from));
  if (from === month.from && to === month.to) return monthInFigures(monthOf(from));
  const ends = [from !== ALL_TIME.from && from, to === ALL_TIME.to ? today() : to];
  return [...new Set(ends.filter(Boolean))].join(' ');
}

/** Leaves room in a file's name for its dates. */
const LONGEST_NAME = 32;

function contentsOf(
  settings: Settings,
  request: ReportRequest,
  locale: Locale,
  reports: Report[],
  about = '',
): Contents {
  const title = locale.t(REPORT_TITLES[request.type]);
  const name = [...`${about} ${title}`].slice(0, LONGEST_NAME).join('');
  return {
    locale,
    title,
    fileName: safeFileName(`${name} ${periodInName(request.period)}`, 'pdf'),
    shop: [
      typed(settings.businessName, 'title'),
      typed(settings.businessAddress, 'caption'),
      settings.businessPhone && typed(locale.phone(settings.businessPhone), 'caption'),
    ],
    period: periodText(locale, request.period),
    made: locale.t('reports.made', { date: locale.moment(now()) }),
    reports,
  };
}

/** One read of the book, so that no write comes between a report's rows and its totals. */
export async function readContents(
  db: Db,
  settings: Settings,
  request: ReportRequest,
  progress = unwatched,
): Promise<Contents> {
  const { type, period, currency, customerId = '', filter, chips = [], book } = request;
  if (type === 'statement') {
    const customer = await getCustomer(db, customerId, today());
    if (!customer) throw new Refusal('ledger.customerGone');
    const locale = forParty(await customerLocale(settings, customer), customer.party);
    const scope = { locale, period, currency: customer.currency, today: today() };
    const report = await linedUp(scope, (lined) => statementReport(db, lined, customer, settings), progress);
    return contentsOf(settings, request, locale, [report], customer.name);
  }

  const locale = await loadLocale(settings);
  const reports: Report[] = [];
  for (const code of currency
    ? [currency]
    : new Set([settings.defaultCurrency, ...(await everyCurrency(db))])) {
    const scope = { locale, period, currency: code, amongOthers: !currency, today: today(), filter, book };
    for (const read of [READERS[type]].flat()) {
      const report = await linedUp(scope, (lined) => read(db, lined), progress);
      reports.push({ ...report, subject: [...report.subject, typed(joinFacts(locale, chips), 'caption')] });
    }
    checkLength(sumBy(reports, ({ rows }) => rows.length));
  }
  const withRows = reports.filter(({ rows }) => rows.length > 0);
  return contentsOf(settings, request, locale, withRows.length ? withRows : reports.slice(0, 1), currency);
}

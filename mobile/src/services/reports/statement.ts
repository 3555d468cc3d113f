import type { Settings } from '@ledger/shared';
import type { Db } from '#/db/book';
import type { CustomerStanding } from '#/db/shop/customers';
import { listEntries, periodStandings, type RunningEntry } from '#/db/shop/statements';
import { joinFacts } from '#/i18n/facts';
import { entryName } from '#/i18n/names/shop';
import { totalDues } from '#/lib/shop/figures';
import { isWithin } from '#/lib/time/days';
import { howToPay } from '#/services/shop/receipt';
import { balanceFigures, balanceCell, closingHeadline, totalPayments } from './dues';
import { caption, checkLength, strong, typed, type Cell, type Report, type ReportScope } from './report';

function entryRow(scope: ReportScope, entry: RunningEntry): Cell[] {
  const { locale } = scope;
  const { t, money, day } = locale;
  const amount = money(entry.amount, scope.currency);
  const plainSale = entry.kind === 'credit' && !entry.mark;
  const remarks = [
    entry.promisedDate && t('messages.promised', { date: day(entry.promisedDate) }),
    entry.edited && t('ledger.edited'),
  ];
  return [
    [day(entry.date)],
    [
      // The column already says that it is a sale.
      plainSale && entry.description ? typed(entry.description) : entryName(locale, entry),
      !plainSale && typed(entry.description, 'caption'),
      caption(joinFacts(locale, remarks)),
    ],
    [entry.kind === 'credit' && amount],
    [entry.kind === 'payment' && { text: amount, tone: 'gain' }],
    balanceCell(scope, entry.balance),
  ];
}

export async function statementReport(
  db: Db,
  scope: ReportScope,
  customer: CustomerStanding,
  settings: Settings,
): Promise<Report> {
  const { locale, period, currency, today } = scope;
  const { t, money } = locale;
  const standing = (await periodStandings(db, period, { customerId: customer.id }))[0]!;
  checkLength(standing.count);
  const entries = await listEntries(db, customer.id, period);

  // What is overdue is known for today's balance only.
  const overdue =
    isWithin(today, period) && standing.closing === customer.balance - customer.ahead ? customer.overdue : 0;
  return {
    subject: [
      typed(customer.name, 'strong'),
      customer.phone && typed(locale.phone(customer.phone), 'caption'),
    ],
    summary: {
      headline: [
        ...closingHeadline(scope, standing.closing),
        overdue > 0 && t('messages.overdue', { amount: money(overdue, currency) }),
        customer.party === 'customer' && howToPay(locale, settings, standing.closing),
      ],
      figures: balanceFigures(scope, standing),
    },
    columns: [
      { title: t('common.date'), kind: 'date' },
      { title: t('ledger.description'), kind: 'text' },
      { title: t('reports.credit'), kind: 'figure' },
      { title: t('reports.paid'), kind: 'figure' },
      { title: t('reports.balance'), kind: 'figure' },
    ],
    lead: [[], [t('ledger.broughtForward')], [], [], balanceCell(scope, standing.broughtForward)],
    rows: entries.map((entry) => () => entryRow(scope, entry)),
    totals: [
      [
        [],
        [strong(t('reports.total'))],
        [strong(money(totalDues(standing.trade), currency))],
        [strong(money(totalPayments(standing.trade), currency))],
      ],
      [[], [strong(t('ledger.closing'))], [], [], balanceCell(scope, standing.closing, 'strong')],
    ],
    empty: entries.length === 0,
  };
}

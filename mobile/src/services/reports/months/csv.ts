import type { Db } from '#/db/book';
import type { Locale } from '#/i18n';
import { csvBytes, csvLines } from '#/lib/files/csv/write';
import { safeFileName } from '#/lib/files/fileName';
import type { Pictured } from '#/lib/history/trends/figures';
import { monthInFigures, type Month } from '#/lib/time/days';
import type { OutgoingFile } from '#/platform/files/files';
import { monthLines, type NamedLine } from './lines';

export async function monthTableCsv(
  db: Db,
  locale: Locale,
  pictured: Pick<Pictured, 'scope' | 'currency'>,
  first: Month,
): Promise<OutgoingFile> {
  const { t } = locale;
  const { currency } = pictured;
  const { months, groupTitle, lines, net } = await monthLines(db, locale, pictured, first);
  const total = t('reports.total');
  const header = [t('common.type'), groupTitle, t('common.currency'), ...months.map(locale.month), total];
  const cells = (line: NamedLine) => [
    line.figure,
    line.group ?? total,
    currency,
    ...line.amounts,
    line.total,
  ];
  return {
    name: safeFileName(`${t('trends.table')} ${currency} ${monthInFigures(first)}`, 'csv'),
    mimeType: 'text/csv',
    content: csvBytes([csvLines([header, ...[...lines, net].map(cells)], locale.numberStyle.decimal)]),
  };
}

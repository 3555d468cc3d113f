import { projectsDuring, type ProjectLine } from '#/db/projects/projects';
import { sumBy } from '#/lib/lists';
import {
  checkLength,
  currencySubject,
  headline,
  strong,
  typed,
  type Cell,
  type ReportReader,
} from './report';

/** The currency's projects, closed ones too. A project's line in another currency with no pages of its own is shown, outside the totals. */
export const projectsReport: ReportReader = async (db, scope) => {
  const { locale, period, currency } = scope;
  const { t, money } = locale;
  const listed = (await projectsDuring(db, period)).flatMap((project) =>
    project.lines
      .filter((line) => line.currency === currency || (project.currency === currency && !scope.amongOthers))
      .map((line) => ({ project, line })),
  );
  const empty = listed.every(({ line }) => !line.income && !line.expense);
  checkLength(listed.length);

  const counted = listed.filter(({ line }) => line.currency === currency);
  const total = (part: 'income' | 'expense' | 'profit') => sumBy(counted, ({ line }) => line[part]);
  const all = { currency, income: total('income'), expense: total('expense'), profit: total('profit') };
  const figures = (line: ProjectLine, variant?: 'strong'): Cell[] => [
    [{ text: money(line.income, line.currency), variant }],
    [{ text: money(line.expense, line.currency), variant }],
    [strong(money(line.profit, line.currency), line.profit < 0 ? 'loss' : undefined)],
  ];

  return {
    subject: currencySubject(scope),
    summary: empty
      ? undefined
      : {
          headline: headline(t('project.profit'), money(all.profit, currency)),
          figures: [
            [t('common.income'), money(all.income, currency)],
            [t('common.expense'), money(all.expense, currency)],
          ],
        },
    columns: [
      { title: t('project.one'), kind: 'text' },
      { title: t('project.status'), kind: 'word' },
      { title: t('common.income'), kind: 'figure' },
      { title: t('common.expense'), kind: 'figure' },
      { title: t('project.profit'), kind: 'figure' },
    ],
    rows: (empty ? [] : listed).map(({ project, line }) => () => [
      [typed(project.name), typed(project.client, 'caption')],
      [t(project.status === 'closed' ? 'project.closed' : 'project.active')],
      ...figures(line),
    ]),
    totals: empty ? [] : [[[strong(t('reports.totalIn', { currency }))], [], ...figures(all, 'strong')]],
    empty,
  };
};

import { MAX_LENGTH, type Project } from '@ledger/shared';
import { and, desc, eq, lte, sql } from 'drizzle-orm';
import type { Db, Page } from '#/db/book';
import { sumsOf } from '#/db/derived/figures';
import { findRows } from '#/db/history/rows';
import type { Flow } from '#/db/money/totals';
import type { DateCursor } from '#/db/paging';
import { getRecord } from '#/db/records';
import { isAmong, isLive } from '#/db/schema/columns';
import { projectTotals } from '#/db/schema/money';
import { projects } from '#/db/schema/projects';
import { columns, select } from '#/db/select';
import { groupBy } from '#/lib/lists';
import { MONEY } from '#/lib/money/figures';
import { namesApart } from '#/lib/text/namesakes';
import type { Period } from '#/lib/time/days';

export type ProjectLine = Flow & { profit: number };

/** The first line is in the project's own currency, even when empty. Any other currency has its own. */
export type ProjectWithLines = Project & { lines: ProjectLine[] };

function withLines(project: Project, flows: Flow[]): ProjectWithLines {
  const own = flows.find(({ currency }) => currency === project.currency);
  const others = flows.filter((flow) => flow !== own);
  const lines = [own ?? { currency: project.currency, income: 0, expense: 0 }, ...others];
  return {
    ...project,
    lines: lines.map(({ currency, income, expense }) => ({
      currency,
      income,
      expense,
      profit: income - expense,
    })),
  };
}

function flowsDuring(db: Db, { from, to }: Period): Promise<(Flow & { projectId: string })[]> {
  const { income, expense } = sumsOf(MONEY);
  return select(
    db,
    { ...columns('projectId', 'currency'), income, expense },
    sql`transactions AS row WHERE deleted = 0 AND projectId IS NOT NULL AND date BETWEEN ${from} AND ${to}
      GROUP BY projectId, currency`,
  );
}

/** Newest first, closed ones too. Namesakes are told apart, so that a picker, a report or a file can go by the name. */
export async function listProjects(db: Db): Promise<(Project & { plainName: string })[]> {
  const stored = await db.select().from(projects).where(isLive(projects)).orderBy(projects.seq);
  const apart = namesApart(
    stored.map(({ id, name, client }) => ({ id, name, detail: client })),
    { most: MAX_LENGTH.name },
  );
  return stored
    .map((project) => ({ ...project, plainName: project.name, name: apart.get(project.id) ?? project.name }))
    .reverse();
}

function allWithLines(listed: Project[], flows: (Flow & { projectId: string | null })[]): ProjectWithLines[] {
  const byProject = groupBy(flows, (flow) => flow.projectId);
  return listed.map((project) => withLines(project, byProject.get(project.id) ?? []));
}

async function withKeptLines(db: Db, listed: Project[]): Promise<ProjectWithLines[]> {
  const ids = listed.map(({ id }) => id);
  return allWithLines(
    listed,
    await db.select().from(projectTotals).where(isAmong(projectTotals.projectId, ids)),
  );
}

/** Every project with its totals of the period. */
export async function projectsDuring(db: Db, period: Period): Promise<ProjectWithLines[]> {
  return allWithLines(await listProjects(db), await flowsDuring(db, period));
}

const PAGE_SIZE = 20;

/** Newest first. The cursor is the `seq` of the next project. */
export async function pageProjects(
  db: Db,
  status: Project['status'],
  from: number | null,
): Promise<Page<ProjectWithLines, number>> {
  const found = await db
    .select()
    .from(projects)
    .where(and(isLive(projects), eq(projects.status, status), from ? lte(projects.seq, from) : undefined))
    .orderBy(desc(projects.seq))
    .limit(PAGE_SIZE + 1);
  return { rows: await withKeptLines(db, found.slice(0, PAGE_SIZE)), next: found[PAGE_SIZE]?.seq ?? null };
}

export async function getProject(db: Db, id: string): Promise<ProjectWithLines | null> {
  const project = await getRecord(db, 'projects', id);
  return project && (await withKeptLines(db, [project]))[0]!;
}

export const projectTransactionsPage = (db: Db, projectId: string, after: DateCursor | null) =>
  findRows(db, 'personal', { projectId }, { after });

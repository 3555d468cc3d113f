import type { Project } from '@ledger/shared';
import { and, between, desc, eq, isNotNull, sql } from 'drizzle-orm';
import { now } from '../lib/clock';
import type { Period } from '../lib/days';
import type { Db } from './book';
import { findRows } from './history/rows';
import type { DateCursor } from './paging';
import { getRecord, setDeleted } from './records';
import { isLive, sumOf } from './schema/columns';
import { projects } from './schema/plans';
import { projectTotals, transactions } from './schema/transactions';
import type { Flow } from './totals';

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

function flowsDuring(db: Db, { from, to }: Period) {
  const { projectId, currency, type, amount, date } = transactions;
  const total = (of: string) => sumOf(sql`iif(${type} = ${of}, ${amount}, 0)`);
  return db
    .select({ projectId, currency, income: total('income'), expense: total('expense') })
    .from(transactions)
    .where(and(isLive(transactions), isNotNull(projectId), between(date, from, to)))
    .groupBy(projectId, currency);
}

/** Newest first, closed ones too. */
export async function listProjects(db: Db): Promise<Project[]> {
  return db.select().from(projects).where(isLive(projects)).orderBy(desc(projects.seq));
}

/** Every project with its totals: of all time, or of the period. */
export async function projectsWithLines(db: Db, period?: Period): Promise<ProjectWithLines[]> {
  const byProject = new Map<string | null, Flow[]>();
  for (const flow of await (period ? flowsDuring(db, period) : db.select().from(projectTotals))) {
    byProject.set(flow.projectId, [...(byProject.get(flow.projectId) ?? []), flow]);
  }
  return (await listProjects(db)).map((project) => withLines(project, byProject.get(project.id) ?? []));
}

export async function getProject(db: Db, id: string): Promise<ProjectWithLines | null> {
  const project = await getRecord(db, 'projects', id);
  return (
    project &&
    withLines(project, await db.select().from(projectTotals).where(eq(projectTotals.projectId, id)))
  );
}

/** Its transactions stay, untagged. */
export async function deleteProject(db: Db, id: string): Promise<void> {
  await db
    .update(transactions)
    .set({ projectId: null, updatedAt: now() })
    .where(eq(transactions.projectId, id));
  await setDeleted(db, 'projects', [id], true);
}

export const projectTransactionsPage = (db: Db, projectId: string, after: DateCursor | null) =>
  findRows(db, 'personal', { projectId }, { after });

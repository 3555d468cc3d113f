import type { Db } from '../book';
import { isLive } from '../schema/columns';
import { projects } from '../schema/plans';

export async function listProjects(db: Db): Promise<{ id: string; name: string }[]> {
  return db.select({ id: projects.id, name: projects.name }).from(projects).where(isLive(projects));
}

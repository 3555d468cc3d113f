import type { Category, Project, TransactionType } from '@ledger/shared';
import type { Db } from '#/db/book';
import { categoryKey, listCategories } from '#/db/money/categories';
import { listProjects } from '#/db/projects/projects';
import { newRecord } from '#/db/records';
import type { Locale } from '#/i18n';
import { categoryName } from '#/i18n/names/money';
import type { ImportedTransaction } from '#/lib/files/import/statement/lines';
import { remembered } from '#/lib/files/import/readings';
import { USUAL_LOOK } from '#/lib/money/categoryLook';
import { Refusal } from '#/lib/refusal';
import { nameKey } from '#/lib/text/namesakes';
import type { ImportFile } from './file';

/** More than this means that the wrong column was chosen. */
const MOST_NEW = 500;

/** Gives the category and project names of a file their ids, and gathers the records that the book lacks. */
export async function nameResolver(db: Db, { vocabulary }: ImportFile, locale: Locale) {
  const added = { categories: [] as Category[], projects: [] as Project[] };
  const stored = await listCategories(db);
  const presets = new Map(vocabulary.presets.map((it) => [categoryKey(it.kind, it.name), it.preset]));
  const categoryIds = new Map<string, string | null>([
    ...(['income', 'expense'] as const).flatMap((kind) =>
      ['', locale.t('category.none')].map((none) => [categoryKey(kind, none), null] as const),
    ),
    ...stored.map((it) => [categoryKey(it.kind, categoryName(locale, it)), it.id] as const),
  ]);
  const projects = await listProjects(db);
  // A name that several share, with nothing after it, means the newest of them.
  const projectIds = new Map([
    ...projects.map(({ id, plainName }) => [nameKey(plainName), id] as const).reverse(),
    ...projects.map(({ id, name }) => [nameKey(name), id] as const),
  ]);

  function add<Record extends { id: string }>(records: Record[], record: Record): string {
    if (records.push(record) > MOST_NEW) throw new Refusal('import.tooManyNames', { most: MOST_NEW });
    return record.id;
  }

  function categoryIdOf(kind: TransactionType, name: string): string | null {
    const key = categoryKey(kind, name);
    if (!categoryIds.has(key)) {
      const preset = presets.get(key) ?? null;
      const shown = categoryKey(kind, categoryName(locale, { name: preset ?? name, preset }));
      const id =
        categoryIds.get(shown) ??
        add(added.categories, newRecord('categories', { kind, name: preset ?? name, preset, ...USUAL_LOOK }));
      categoryIds.set(key, id).set(shown, id);
    }
    return categoryIds.get(key) ?? null;
  }

  function projectIdOf({ project: name, currency }: ImportedTransaction): string | null {
    if (!name) return null;
    const id =
      projectIds.get(nameKey(name)) ??
      add(added.projects, newRecord('projects', { name, currency, client: null, status: 'active' }));
    projectIds.set(nameKey(name), id);
    return id;
  }

  const byName = {
    income: remembered((name) => categoryIdOf('income', name)),
    expense: remembered((name) => categoryIdOf('expense', name)),
  };

  /** An opening balance and a transfer are filed nowhere. */
  function idsOf(draft: ImportedTransaction) {
    if (draft.opening || draft.mark === 'transfer') return { categoryId: null, projectId: null };
    const kind = draft.change > 0 && draft.mark !== 'refund' ? 'income' : 'expense';
    return { categoryId: byName[kind](draft.category), projectId: projectIdOf(draft) };
  }

  return { added, idsOf };
}

import { groupBy } from '#/lib/lists';

interface Named {
  id: string;
  name: string;
  /** What may tell it from a namesake: a phone number, a client. */
  detail: string | null;
}

/** Names that differ only in case are the same. Accents count. */
export const nameKey = (name: string): string => name.normalize('NFC').toLowerCase();

/**
 * Names by id for those of the records, given oldest first, that need more than their own: "Roof (Mr Das)", or with
 * nothing to go by "Roof (2)". No two records end up with one name, and none is longer than `most`.
 */
export function namesApart(
  records: Named[],
  { most = Infinity, digits = String }: { most?: number; digits?: (number: number) => string } = {},
): Map<string, string> {
  const groups = groupBy(records, ({ name }) => nameKey(name));
  const taken = new Set(groups.keys());
  const names = new Map<string, string>();

  for (const group of [...groups.values()].filter(({ length }) => length > 1)) {
    let number = 1;
    for (const [index, { id, name, detail }] of group.entries()) {
      let full = detail ? `${name} (${detail})` : name;
      // With nothing to add, the oldest keeps the plain name.
      if (!detail && index === 0) continue;
      while (full.length > most || taken.has(nameKey(full))) {
        const end = ` (${digits(++number)})`;
        full =
          name
            .slice(0, most - end.length)
            .replace(/[\ud800-\udbff]$/, '')
            .trimEnd() + end;
      }
      taken.add(nameKey(full));
      names.set(id, full);
    }
  }
  return names;
}

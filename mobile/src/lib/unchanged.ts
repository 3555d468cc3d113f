type Data = Record<string, unknown>;

const isPlain = (value: unknown): value is Data =>
  typeof value === 'object' && value !== null && Object.getPrototypeOf(value) === Object.prototype;

const idOf = (item: unknown) => (isPlain(item) ? item.id : undefined);

function keepItems(before: unknown[], after: unknown[]): unknown[] {
  // A new row moves the others down, so a record is matched by its id.
  const byId = new Map(before.map((item) => [idOf(item), item]));
  const kept = after.map((item, index) =>
    keepUnchanged(idOf(item) ? byId.get(idOf(item)) : before[index], item),
  );
  return kept.length === before.length && kept.every((item, index) => item === before[index]) ? before : kept;
}

function keepFields(before: Data, after: Data): Data {
  const names = Object.keys(after);
  const kept: Data = {};
  for (const name of names) kept[name] = keepUnchanged(before[name], after[name]);
  const same = names.every((name) => name in before && kept[name] === before[name]);
  return same && names.length === Object.keys(before).length ? before : kept;
}

/** The value of `after`, made of the objects of `before` wherever they are equal. What shows those is not drawn again. */
export function keepUnchanged<Value>(before: unknown, after: Value): Value {
  if (before === after) return after;
  if (Array.isArray(before) && Array.isArray(after)) return keepItems(before, after) as Value;
  return isPlain(before) && isPlain(after) ? (keepFields(before, after) as Value) : after;
}

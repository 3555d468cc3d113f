import type { Connection } from '#/db/book';

/** The app's own folder on this device: its databases, and plain files beside them. */
export interface Storage {
  /** Makes the database if there is none. */
  connect(name: string): Promise<Connection>;
  /** With its log. It must be closed, and need not exist. */
  deleteDatabase(name: string): Promise<void>;
  listFiles(): Promise<string[]>;
  readFile(name: string): Promise<Uint8Array>;
  /** The file appears whole or not at all. Without content, it is an empty one. */
  writeFile(name: string, content?: Uint8Array): Promise<void>;
  deleteFile(name: string): Promise<void>;
  freeBytes(): Promise<number>;
}

/** A file that says all there is to know about it in its name, so that no index can disagree with the folder. */
export interface Labelled<Label> {
  file: string;
  /** Higher in a later file. Not a time: a clock can be set back. */
  turn: number;
  label: Label;
}

type Numbers<Field extends string> = Record<Field, number | null>;

/** Files named `kind_turn_field_field…`, listed latest first. */
export function labelledFiles<Label extends Numbers<keyof Label & string>>(
  kind: string,
  fields: (keyof Label & string)[],
) {
  const pattern = new RegExp(`^${kind}_\\d+(_\\d*){${fields.length}}$`);

  function parse(file: string): Labelled<Label> {
    const [turn, ...values] = file.split('_').slice(1);
    const label = Object.fromEntries(fields.map((field, at) => [field, values[at] ? +values[at] : null]));
    return { file, turn: Number(turn), label: label as Label };
  }

  async function list(storage: Storage): Promise<Labelled<Label>[]> {
    const files = (await storage.listFiles()).filter((file) => pattern.test(file));
    return files.map(parse).sort((a, b) => b.turn - a.turn);
  }

  /** Returns the files that were there before. */
  async function add(storage: Storage, label: Label, content?: Uint8Array): Promise<Labelled<Label>[]> {
    const earlier = await list(storage);
    const name = [kind, (earlier[0]?.turn ?? 0) + 1, ...fields.map((field) => label[field])].join('_');
    await storage.writeFile(name, content);
    return earlier;
  }

  return { list, add };
}

import { keepUnchanged } from '#/lib/unchanged';
import { revisionStore } from './book';

/** The same object for as long as the book gives an equal value. */
export type Answer = { value: unknown } | { error: unknown };

interface Asked {
  revision: number;
  coming: Promise<Answer>;
  /** Until `coming` is in, the answer from before. */
  answer?: Answer;
  isIn: boolean;
}

const KEPT_ANSWERS = 200;
/** How long an answer waits for the others. A slow one then comes by itself. */
const LONGEST_WAIT_MS = 100;

/** The oldest first. */
const asked = new Map<string, Asked>();
const queryNumbers = new Map<unknown, number>();

function numberOf(query: unknown): number {
  if (!queryNumbers.has(query)) queryNumbers.set(query, queryNumbers.size);
  return queryNumbers.get(query)!;
}

/** Queries and their arguments, as one text. */
export const questionOf = (...parts: unknown[]): string =>
  JSON.stringify(parts, (_name, part) => (typeof part === 'function' ? numberOf(part) : part));

let reading = 0;
let held: (() => void)[] = [];
let timer: ReturnType<typeof setTimeout>;

function release(): void {
  clearTimeout(timer);
  for (const deliver of held) deliver();
  held = [];
}

/** Reads that overlap answer together, so that a screen is drawn once and not once for each. */
async function withOthers(read: () => Promise<unknown>): Promise<Answer> {
  reading++;
  let answer: Answer;
  try {
    answer = { value: await read() };
  } catch (error) {
    answer = { error };
  }
  await new Promise<void>((deliver) => {
    if (held.push(deliver) === 1) timer = setTimeout(release, LONGEST_WAIT_MS);
    if (--reading === 0) release();
  });
  return answer;
}

const isCurrent = (known?: Asked): known is Asked => known?.revision === revisionStore.getState();

/** The answer, if it has been read since the last write. */
export function knownAnswer(question: string): Answer | undefined {
  const known = asked.get(question);
  return isCurrent(known) && known.isIn ? known.answer : undefined;
}

/** Reads once between two writes, however many ask. A failure is not kept. */
export function ask(question: string, read: () => Promise<unknown>): Promise<Answer> {
  const known = asked.get(question);
  const before = known?.answer;
  if (isCurrent(known)) return known.coming;

  const coming = withOthers(read).then((answer) => {
    if ('error' in answer && asked.get(question) === fresh) asked.delete(question);
    fresh.isIn = true;
    return (fresh.answer = keepUnchanged(before, answer));
  });
  const fresh: Asked = { revision: revisionStore.getState(), coming, answer: before, isIn: false };
  asked.delete(question);
  asked.set(question, fresh);
  const [oldest] = asked.keys();
  if (asked.size > KEPT_ANSWERS) asked.delete(oldest!);
  return coming;
}

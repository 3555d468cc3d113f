/** Told how much of a long job is done, from 0 to 1. The job waits for it, which is when the screen can draw. */
export type Progress = (done: number) => Promise<void>;

export const unwatched: Progress = async () => undefined;

/** The progress of one step, which takes a job from `from` to `to`. */
export const stepOf =
  (progress: Progress, from: number, to: number): Progress =>
  (done) =>
    progress(from + (to - from) * done);

/** Few enough for a phone without a JIT, whatever is made of each. */
const ITEMS_PER_STEP = 200;

/** As `map`, with pauses for the screen. */
export async function inSteps<Item, Result>(
  items: readonly Item[],
  make: (item: Item) => Result,
  progress: Progress,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.length % ITEMS_PER_STEP === 0) await progress(results.length / items.length);
    results.push(make(item));
  }
  return results;
}

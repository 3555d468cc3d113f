/** Told how much of a long job is done, from 0 to 1. The job waits for it, which is when the screen can draw. */
export type Progress = (done: number) => Promise<void>;

export const unwatched: Progress = async () => undefined;

/** The progress of one step, which takes a job from `from` to `to`. */
export const stepOf =
  (progress: Progress, from: number, to: number): Progress =>
  (done) =>
    progress(from + (to - from) * done);

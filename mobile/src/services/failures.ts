import { causeOf } from '#/db/failures';
import { Refusal } from '#/lib/refusal';
import { reportCrash } from '#/platform/crashes';

/** What to tell the user about a failed write. A cause that we do not know is also reported as a crash. */
export function explainFailure(error: unknown): Refusal {
  const cause = causeOf(error);
  if (!cause) reportCrash(error);
  return cause ?? new Refusal('error.notSaved');
}

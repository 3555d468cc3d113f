import { useEffect, useState } from 'react';
import type { Progress } from '#/lib/progress';
import { Refusal } from '#/lib/refusal';
import type { PreparedReport } from '#/services/reports';

/** The share that is done, until there is a report or a reason why not. Leaving the screen stops the work. */
export function usePreparedReport<Request>(
  prepare: (request: Request, progress: Progress) => Promise<PreparedReport>,
  request: Request,
): number | PreparedReport | Refusal {
  const [state, setState] = useState<number | PreparedReport | Refusal>(0);
  useEffect(() => {
    let wanted = true;
    const show: typeof setState = (next) => wanted && setState(next);
    async function progress(done: number) {
      show(done);
      await new Promise((drawn) => setTimeout(drawn));
      if (!wanted) throw new Error('The report is no longer wanted');
    }
    show(0);
    prepare(request, progress).then(show, (error: unknown) =>
      show(() => {
        // Thrown while rendering, the error reaches the screen's boundary.
        if (!(error instanceof Refusal)) throw error;
        return error;
      }),
    );
    return () => {
      wanted = false;
    };
  }, [prepare, request]);
  return state;
}

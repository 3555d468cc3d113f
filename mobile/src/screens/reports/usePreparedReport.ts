import { useEffect, useState } from 'react';
import { Refusal } from '#/lib/refusal';
import { prepareReport, type PreparedReport } from '#/services/reports';
import type { ReportRequest } from '#/services/reports/report';

/** The share that is done, until there is a report or a reason why not. Leaving the screen stops the work. */
export function usePreparedReport(request: ReportRequest): number | PreparedReport | Refusal {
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
    prepareReport(request, progress).then(show, (error: unknown) =>
      show(() => {
        // Thrown while rendering, the error reaches the screen's boundary.
        if (!(error instanceof Refusal)) throw error;
        return error;
      }),
    );
    return () => {
      wanted = false;
    };
  }, [request]);
  return state;
}

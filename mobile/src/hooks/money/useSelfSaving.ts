import { useEffect } from 'react';
import { saveItself, selfSaving } from '#/db/money/repeats/settle';
import { today } from '#/lib/time/clock';
import { useToday } from '#/platform/today';
import { explainFailure } from '#/services/failures';
import { healthStore, readBook, revisionStore, writeBook } from '#/stores/book';

/** One that cannot be saved, as on a full disk, stays due on Home and holds up no other. */
async function saveDue(): Promise<void> {
  if (healthStore.getState().damaged) return;
  for (const id of await readBook(selfSaving, today()))
    await writeBook(saveItself, id, today()).catch(explainFailure);
}

/** Has repeats save themselves as the book opens, on each new day, and after any write or restore. */
export function useSelfSaving(): void {
  const day = useToday();
  useEffect(() => {
    let running = false;
    let asked = false;
    async function look() {
      asked = true;
      if (running) return;
      running = true;
      while (asked) {
        asked = false;
        await saveDue().catch(explainFailure);
      }
      running = false;
    }
    void look();
    return revisionStore.subscribe(look);
  }, [day]);
}

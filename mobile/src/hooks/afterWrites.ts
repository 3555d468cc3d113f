import { revisionStore } from '#/stores/book';

interface Place {
  isFocused(): boolean;
  addListener(event: 'focus', listener: () => void): () => void;
}

/**
 * Calls back after a write, once the screen is in front. The wait lets a form that has saved close first, so that
 * the screen beneath it reads and the form does not.
 */
export function afterWrites(navigation: Place | undefined, changed: () => void): () => void {
  let seen = revisionStore.getState();
  let timer: ReturnType<typeof setTimeout>;
  function look() {
    if (seen === revisionStore.getState() || navigation?.isFocused() === false) return;
    seen = revisionStore.getState();
    changed();
  }
  const stopWatching = revisionStore.subscribe(() => {
    clearTimeout(timer);
    timer = setTimeout(look);
  });
  const stopListening = navigation?.addListener('focus', look);
  return () => {
    clearTimeout(timer);
    stopWatching();
    stopListening?.();
  };
}

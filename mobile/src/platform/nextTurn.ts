/** Lets touches and drawing in. Not a timer: Android stops those in the background, where backups run. */
export const nextTurn = (): Promise<unknown> => new Promise((resolve) => requestIdleCallback(resolve));

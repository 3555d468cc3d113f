import type * as Phone from './network';

// In a browser, NetInfo calls being offline "unknown".
export const isOnline: typeof Phone.isOnline = async () => navigator.onLine;

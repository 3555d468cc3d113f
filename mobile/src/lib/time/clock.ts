import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { dayOf, type Day } from './days';

export const now = (): number => Date.now();
export const today = (): Day => dayOf(now());
export const msUntilTomorrow = (): number => startOfTomorrow().getTime() - now();

import type { Area } from '../area';

export const budgets: Area = {};

import type { Area } from '../area';

export const history: Area = {};

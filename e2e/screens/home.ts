import type { Screen } from '.';
import { SAMPLE } from '../sampleBook';

export const screens: Screen[] = [
  { name: 'home', open: (app) => app.row(SAMPLE.note).waitFor() },
  { name: 'home-empty', book: 'empty', open: (app) => app.message('home.empty').waitFor() },
];

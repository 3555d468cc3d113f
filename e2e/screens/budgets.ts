import type { Screen } from '.';
import { SAMPLE } from '../sampleBook';

export const screens: Screen[] = [
  {
    name: 'budgets',
    open: (app) => app.go('more', 'budget.title').then(() => app.row(SAMPLE.budget).waitFor()),
  },
  {
    name: 'budget',
    async open(app) {
      await app.go('more', 'budget.title');
      await app.row(SAMPLE.budget).click();
      await app.button('budget.edit').waitFor();
    },
  },
  {
    name: 'budget-add',
    async open(app) {
      await app.go('more', 'budget.title', 'budget.add');
      await app.choose('budget.period', 'custom');
    },
  },
];

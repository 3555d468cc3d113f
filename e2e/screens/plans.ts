import type { Screen } from '.';
import type { App } from '../driver';
import { SAMPLE } from '../sampleBook';

async function openProduct(app: App): Promise<void> {
  await app.go('stock');
  await app.row(SAMPLE.product).click();
  await app.heading('stock.history').waitFor();
}

async function openProject(app: App): Promise<void> {
  await app.go('projects');
  await app.row(SAMPLE.project).click();
  await app.button('project.close').waitFor();
}

export const screens: Screen[] = [
  { name: 'stock', open: (app) => app.go('stock').then(() => app.row(SAMPLE.product).waitFor()) },
  { name: 'stock-product', open: openProduct },
  { name: 'stock-adjust', open: (app) => openProduct(app).then(() => app.tap('stock.adjust')) },
  { name: 'stock-add', open: (app) => app.go('stock', 'stock.add') },
  { name: 'projects', open: (app) => app.go('projects').then(() => app.row(SAMPLE.project).waitFor()) },
  { name: 'project-detail', open: openProject },
  {
    name: 'project-edit',
    async open(app) {
      await openProject(app);
      await app.tap('project.edit');
      await app.field('project.client').waitFor();
    },
  },
  {
    name: 'budgets',
    open: (app) => app.go('more', 'budget.title').then(() => app.row(SAMPLE.budget).waitFor()),
  },
  {
    name: 'budget-add',
    async open(app) {
      await app.go('more', 'budget.title', 'budget.add');
      await app.choose('budget.period', 'custom');
    },
  },
];

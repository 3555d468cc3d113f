import type { Screen } from '../screens';
import type { App } from '../driver';
import { startWithYear } from './trendsBook';

async function open(app: App): Promise<void> {
  await startWithYear(app);
  await app.go('home', 'history.title', 'history.actions', 'trends.title');
  await app.heading('history.byCategory').waitFor();
}

export const trendsScreens: Screen[] = [
  { name: 'trends', book: 'empty', open },
  {
    name: 'trends-business',
    book: 'empty',
    async open(app) {
      await open(app);
      await app.tap('history.business');
      await app.heading('history.byCustomer').waitFor();
      await app.tap('trends.showMonths');
    },
  },
  {
    name: 'trends-empty',
    book: 'empty',
    async open(app) {
      await app.go('home', 'history.title', 'history.actions', 'trends.title');
      await app.message('trends.empty').waitFor();
    },
  },
  {
    name: 'trends-table',
    async open(app) {
      await app.go('more', 'reports.title', 'trends.table');
      await app.page.getByRole('img', { name: app.t('common.income') }).waitFor();
    },
  },
];

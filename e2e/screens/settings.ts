import type { Screen } from '.';

export const screens: Screen[] = [
  { name: 'onboarding', book: 'none', open: (app) => app.button('onboarding.continue').waitFor() },
  {
    name: 'more',
    async open(app) {
      await app.go('more');
      await app.heading('tab.more').waitFor();
    },
  },
  {
    name: 'settings',
    async open(app) {
      await app.go('more', 'settings.title');
      await app.heading('settings.title').waitFor();
    },
  },
  {
    name: 'settings-business',
    async open(app) {
      await app.go('more', 'settings.title');
      await app.row(app.t('settings.business')).click();
      await app.field('settings.businessName').waitFor();
    },
  },
];

import type { AppDriver } from '../support/AppDriver';
import { captureScenes } from '../support/scenes';

function searchFor(text: string) {
  return async (app: AppDriver) => {
    await app.navigate('Search');
    await app.fill({ 'Name, phone, account or receipt': text });
  };
}

captureScenes('search', [
  { name: 'hints', isStatic: true, open: app => app.navigate('Search') },
  { name: 'results', open: searchFor('kamau') },
  { name: 'no-matches', isStatic: true, open: searchFor('zzzz') },
  {
    name: 'receipts',
    isStatic: true,
    open: async app => {
      await searchFor('kamau')(app);
      await app.press('Receipts');
    },
  },
]);

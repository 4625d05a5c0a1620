import { Lender } from '../support/Lender';
import { captureScenes } from '../support/scenes';

captureScenes('home', [
  { name: 'admin', open: app => app.expectText('Portfolio outstanding') },
  { name: 'manager', role: 'manager', isStatic: true, open: app => app.expectText('PAR30') },
  { name: 'officer', role: 'officer', isStatic: true, open: app => app.expectText('Due today') },
  {
    name: 'accountant',
    role: 'accountant',
    isStatic: true,
    open: app => app.expectText('Available funds'),
  },
  {
    name: 'new-institution',
    isStatic: true,
    open: async app => {
      await app.open((await Lender.create()).admin);
      await app.expectText('Get ready to lend');
    },
  },
]);

import type { ApiUser } from '../support/ApiUser';
import type { AppDriver } from '../support/AppDriver';
import { captureScenes } from '../support/scenes';

async function openTicket(app: AppDriver, user: ApiUser, status = 'closed') {
  await app.navigate('Ticket', { ticketId: (await user.getFirst(`/tickets?status=${status}`)).id });
}

captureScenes('support', [
  { name: 'tickets', open: app => app.navigate('Support') },
  { name: 'ticket', role: 'officer', open: openTicket },
  {
    name: 'reply',
    isStatic: true,
    open: async (app, user) => {
      await openTicket(app, user, 'open');
      await app.press('Reply');
    },
  },
  {
    name: 'close-ticket',
    isStatic: true,
    open: async (app, user) => {
      await openTicket(app, user, 'open');
      await app.press('Close ticket');
    },
  },
  { name: 'new-ticket', isStatic: true, open: app => app.navigate('TicketForm') },
  { name: 'guides', isStatic: true, open: app => app.navigate('Guides') },
  { name: 'guide', isStatic: true, open: app => app.navigate('Guide', { guideId: 'runPayroll' }) },
  {
    name: 'offline-guide',
    isStatic: true,
    open: app => app.navigate('Guide', { guideId: 'workOffline' }),
  },
]);

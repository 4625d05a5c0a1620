import type { ApiUser } from '../support/ApiUser';
import type { AppDriver } from '../support/AppDriver';
import { captureScenes } from '../support/scenes';
import { openAndPress, openRoute } from '../support/steps';

/** The newest demo document belongs to a client who has a loan. */
async function openBorrower(app: AppDriver, user: ApiUser) {
  const { ownerId } = await user.getFirst('/documents?ownerType=client');
  await app.navigate('Client', { clientId: ownerId });
}

function pressOnBorrower(...controlNames: string[]) {
  return openAndPress(openBorrower, ...controlNames);
}

function openFirstClient(query: string, route = 'Client') {
  return async (app: AppDriver, user: ApiUser) =>
    app.navigate(route, { clientId: (await user.getFirst(`/clients?${query}`)).id });
}

captureScenes('clients', [
  { name: 'list', open: app => app.navigate('Clients') },
  { name: 'profile', open: openBorrower },
  { name: 'long-name', isStatic: true, open: openFirstClient('search=kariuki-otieno') },
  { name: 'blacklisted', isStatic: true, open: openFirstClient('status=blacklisted') },
  ...['Details', 'Payments', 'Documents', 'SMS', 'Follow-ups'].map(tab => ({
    name: `tab-${tab.toLowerCase()}`,
    isStatic: true,
    open: pressOnBorrower(tab),
  })),
  { name: 'menu', isStatic: true, open: pressOnBorrower('More actions') },
  { name: 'limit', isStatic: true, open: pressOnBorrower('Adjust limit') },
  { name: 'blacklist', isStatic: true, open: pressOnBorrower('More actions', 'Blacklist client') },
  { name: 'new', isStatic: true, open: app => app.navigate('ClientForm') },
  {
    name: 'photo-source',
    isStatic: true,
    open: openAndPress(openRoute('ClientForm'), 'Add a photo'),
  },
  { name: 'edit', isStatic: true, open: openFirstClient('limit=1', 'ClientForm') },
]);

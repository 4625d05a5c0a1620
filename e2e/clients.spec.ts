import { expect, test } from './support/fixtures';

const NEW_CLIENT = { 'Full name': 'Wanjirũ Kamau', 'National ID': '90000011', Phone: '0712345678' };

test('an officer adds the first client, with a photo', async ({ app, page, lender }) => {
  await app.open(await lender.createUser('officer'));
  await app.press('Clients');
  await app.expectText('No clients yet');

  await app.press('Add client');
  await app.press('Add a photo');
  await app.pickFile('Take a photo', 'e2e/files/portrait.jpg');
  await app.fill(NEW_CLIENT);
  await app.press('Save');

  await app.expectText('0712 345 678');
  await app.press('View photo');
  await expect(page.getByRole('img', { name: 'Wanjirũ Kamau' })).toBeVisible();
});

test('a registered national ID is refused and the form keeps its text', async ({ app, lender }) => {
  await lender.createClient({ nationalId: '90000011' });
  await app.open(lender.admin);
  await app.navigate('ClientForm');

  await app.fill(NEW_CLIENT);
  await app.press('Save');

  await app.expectText('A client with this ID is already registered');
  await expect(app.findField('Full name')).toHaveValue('Wanjirũ Kamau');
});

test("an officer does not see another branch's clients", async ({ app, lender }) => {
  const otherBranch = await lender.admin.post('/branches', { name: 'Kisumu' });
  await lender.createClient({ fullName: 'Amina Otieno' });
  const hidden = await lender.createClient({ fullName: 'Brian Otieno', branchId: otherBranch.id });
  await app.open(await lender.createUser('officer'));

  await app.press('Clients');
  await app.expectText('Amina Otieno');
  await app.expectNoText('Brian Otieno');

  await app.navigate('Client', { clientId: hidden.id });
  await app.expectText('belongs to another branch');
});

test('an edited name appears in the list', async ({ app, lender }) => {
  await lender.createClient();
  await app.open(lender.admin);
  await app.press('Clients');
  await app.press(/Amina Otieno/);

  await app.press('More actions');
  await app.press('Edit details');
  await app.fill({ 'Full name': 'Amina Achieng' });
  await app.press('Save');
  await expect(app.findControl('More actions')).toBeVisible();
  await app.press('Back');

  await expect(app.findControl(/Amina Achieng/)).toBeVisible();
});

test('a manager raises the credit limit', async ({ app, lender }) => {
  const client = await lender.createClient();
  await app.open(await lender.createUser('manager'));
  await app.navigate('Client', { clientId: client.id });

  await app.press('Adjust limit');
  await app.fill({ 'New limit': '80000' });
  await app.press(/Set limit to KES.80,000/);

  await app.expectText(/^KES.80,000$/);
});

test('a blacklisted client is offered no new loan', async ({ app, lender }) => {
  const client = await lender.createClient();
  await app.open(await lender.createUser('manager'));
  await app.navigate('Client', { clientId: client.id });

  await app.press('More actions');
  await app.press('Blacklist client');
  await app.fill({ Reason: 'Forged payslip' });
  await app.press('Blacklist client');

  await app.expectText('Reason: Forged payslip');
  await expect(app.findControl('New loan')).toBeHidden();
});

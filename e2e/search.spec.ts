import { expect, test } from './support/fixtures';

const SEARCH_LABEL = 'Name, phone, account or receipt';

test('the client list is searched by a phone number in another spelling', async ({
  app,
  lender,
}) => {
  await lender.createClient({ fullName: 'Wanjirũ Kamau', phone: '0712345678' });
  await lender.createClient({ fullName: 'Brian Otieno' });
  await app.open(lender.admin);
  await app.press('Clients');
  await app.expectText('Brian Otieno');

  await app.fill({ 'Name, phone or national ID': '+254 712 345' });

  await app.expectNoText('Brian Otieno');
  await app.expectText('Wanjirũ Kamau');
});

test('one search finds a client, their loan and their receipt', async ({ app, lender }) => {
  const client = await lender.createClient({ fullName: 'Wanjirũ Kamau' });
  const loan = await lender.createActiveLoan({ client });
  await lender.admin.post('/payments', {
    loanId: loan.id,
    source: 'mpesa',
    amount: '5200',
    paidAt: new Date().toISOString(),
    receiptNo: 'UCA1B2C3D4',
  });
  await app.open(lender.admin);
  await app.press('Search');

  await app.fill({ [SEARCH_LABEL]: 'wanjiru' });

  await expect(app.findControl(new RegExp(client.nationalId))).toBeVisible();
  await expect(app.findControl(/KES.10,400/)).toBeVisible();
  await expect(app.findControl(/KES.5,200.*UCA1B2C3D4/)).toBeVisible();
});

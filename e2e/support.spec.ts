import { expect, test } from './support/fixtures';

test("an administrator's reply reaches the officer who opened the ticket", async ({
  app,
  lender,
  page,
}) => {
  const officer = await lender.createUser('officer');
  await app.open(officer);
  await app.navigate('Support');
  await app.press('New ticket');
  await app.fill({ Subject: 'Cannot find a client', Message: 'She joined last week.' });
  await app.press(/^Add.*photo/);
  const buffer = await page.screenshot();
  await app.pickFile(/Choose.*photo/, { name: 'screen.png', mimeType: 'image/png', buffer });
  await app.press('Send ticket');
  await app.expectText('Waiting for an administrator to answer.');

  await app.open(lender.admin);
  await app.navigate('Support');
  await app.press(/^Cannot find a client/);
  await expect(app.findControl(/Screenshot/)).toBeVisible();
  await app.press('Reply');
  await app.fill({ Message: 'Search by her national ID.' });
  await app.press('Send reply');
  await app.expectText('Reply sent');

  await app.open(officer);
  await app.navigate('Support');
  await app.press(/^Cannot find a client.*Answered/);
  await app.expectText('Search by her national ID.');
});

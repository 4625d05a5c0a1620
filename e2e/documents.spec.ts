import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const AGREEMENT_PATH = 'e2e/files/agreement.pdf';

async function uploadDocument(app: AppDriver, file: Parameters<AppDriver['pickFile']>[1]) {
  await app.pickFile(/^Choose a file/, file);
  await app.fill({ 'Document name': 'Title deed' });
  await app.press('Upload');
}

test("a client's document is attached and opened", async ({ app, page, lender }) => {
  const client = await lender.createClient();
  await app.open(await lender.createUser('officer'));
  await app.navigate('Client', { clientId: client.id });
  await app.press('Documents');

  await app.press('Add document');
  await uploadDocument(app, AGREEMENT_PATH);
  await app.press(/^Title deed/);

  await expect(page.getByTitle('Title deed.pdf')).toBeVisible();
});

test("a loan's document is found by its client's name", async ({ app, lender }) => {
  const loan = await lender.createPendingLoan();
  await app.open(lender.admin);
  await app.navigate('Documents');
  await app.press('Add document');
  await app.press('A loan');
  await app.press(/Amina Otieno/);
  await uploadDocument(app, AGREEMENT_PATH);
  await app.expectText('Document added');

  await app.fill({ 'Document, person or account': 'brian' });
  await app.expectText('Nothing found');
  await app.fill({ 'Document, person or account': 'amina' });

  await app.expectText(`${loan.accountNo} · Amina Otieno`);
});

test('a file that is not what its name says is refused', async ({ app, lender }) => {
  await app.open(lender.admin);
  await app.navigate('Documents');
  await app.press('Add document');
  await app.press('The institution');

  const buffer = Buffer.from('<html></html>');
  await uploadDocument(app, { name: 'deed.pdf', mimeType: 'application/pdf', buffer });

  await app.expectText('Use a PDF, or a JPEG, PNG or WebP picture.');
});

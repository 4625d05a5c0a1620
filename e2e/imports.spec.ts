import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import {
  buildClientFile,
  buildLoanFile,
  buildStatementFile,
  confirmImport,
  CUTOVER_DATE,
} from './support/importFiles';
import type { Lender } from './support/Lender';

const CLIENT_ROW = 'Njeri Mũthoni;01234567;711000111;head office;25/03/1988;50 000,00;Umoja';
const LOAN_ROW = 'OLD-7,01234567,Biashara,"12,000",3,10-Feb-2026,"5,200",0,"10,400"';

async function checkStatement(app: AppDriver, lender: Lender, { needsReview = false } = {}) {
  await lender.admin.put('/settings/paybill', { paybill: '600123' });
  const loan = await lender.createActiveLoan({ disbursedOn: '2026-03-01' });
  const file = buildStatementFile('600123', loan.accountNo, '15-03-2026', needsReview);
  await app.open(await lender.createUser('accountant'));
  await app.press('More');
  await app.press(/^M-PESA reconciliation/);
  await app.press('Check a statement');
  await app.pickFile('Choose file', file);
  return file;
}

test('a lender moves in with clients, running loans and balances', async ({ app, lender }) => {
  await lender.createProduct({ name: 'Biashara' });
  await app.open(lender.admin);
  await app.press('More');
  await app.press(/^Import and export/);
  await app.press(/credit limits$/);
  await app.pickFile('Choose file', buildClientFile(CLIENT_ROW));
  await confirmImport(app, 'Import 1 client');

  await app.press('Import loans');
  await app.pickDate('Cutover day', CUTOVER_DATE);
  await app.pickFile('Choose file', buildLoanFile(LOAN_ROW));
  await app.expectText('KES 10,400');
  await confirmImport(app, 'Import 1 loan');

  await app.press('Opening balances');
  await app.press('Enter');
  await app.fill({ Bank: '100000' });
  await app.press('Save');
  await app.expectText('At the end of 14 Mar 2026');

  const { totalDebit } = await lender.admin.get(`/reports/trial-balance?to=${CUTOVER_DATE}`);
  expect(totalDebit).toBe('108000.00');
});

test('a damaged file is explained, and its fixed copy imports', async ({ app, lender }) => {
  await app.open(lender.admin);
  await app.navigate('ClientImport');
  await app.pickFile('Choose file', buildClientFile(CLIENT_ROW.replace('711000111', '2.547E+11')));
  await app.expectText('Row 4 · Mobile');
  await app.expectText('Excel shortened this to “2.547E+11”');

  await app.pickFile('Choose fixed file', buildClientFile(CLIENT_ROW));
  await confirmImport(app, 'Import 1 client');

  await app.expectText('1 client imported');
});

test('a statement is applied once, and agrees with the books', async ({ app, lender }) => {
  const file = await checkStatement(app, lender);
  await confirmImport(app, 'Apply 5 rows');
  await app.expectText('5 rows applied');
  await app.expectText('Agrees');
  await app.press('Done');

  await app.press('Check a statement');
  await app.pickFile('Choose file', file);

  await app.expectText('Nothing new in this file');
});

test('a reversal without its receipt waits for review', async ({ app, lender }) => {
  await checkStatement(app, lender, { needsReview: true });
  await confirmImport(app, 'Apply 7 rows');
  await app.press('Done');
  await app.expectText("It reverses UCA9Z0Z009. The original receipt wasn't found.");

  await app.press('Mark as reviewed');
  await app.fill({ Reason: 'Paid before we moved in' });
  await app.press('Mark as reviewed');

  await app.expectNoText('Reversals to review');
});

test('all records are exported as a ZIP', async ({ app, page, lender }) => {
  await app.open(lender.admin);
  await app.navigate('Imports');
  await app.press(/^Export all records/);

  const download = page.waitForEvent('download');
  await app.press('Export ZIP');

  expect((await download).suggestedFilename()).toMatch(/^mizania-.*\.zip$/);
});

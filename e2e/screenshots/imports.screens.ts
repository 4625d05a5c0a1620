import type { AppDriver } from '../support/AppDriver';
import {
  buildClientFile,
  buildLoanFile,
  buildStatementFile,
  confirmImport,
  CUTOVER_DATE,
} from '../support/importFiles';
import { Lender } from '../support/Lender';
import { captureScenes } from '../support/scenes';

const CLIENT_ROWS = [
  'Njeri Mũthoni;01234567;711000111;Head Office;25/03/1988;50 000,00;Umoja',
  'Peter Kiptoo;22334455;0722 000 222;Head Office;04/11/1992;20 000,00;Umoja',
];
const DAMAGED_CLIENT_ROWS = [
  'Njeri Mũthoni;01234567;2.547E+11;Head Office;25/03/1988;50 000,00;Umoja',
  'Peter Kiptoo;22334455;0722 000 222;Thika;11/24/1992;20.000;Umoja',
];
const LOAN_ROWS = [
  'OLD-7,01234567,Biashara,"12,000",3,10/02/2026,"5,200",0,"10,400"',
  'OLD-8,01234567,Biashara,"10,000",3,31/01/2026,0,150,"13,150"',
];

type Step = (app: AppDriver, lender: Lender) => Promise<unknown>;

/** Imports change data, so each of these scenes has an institution of its own. */
function runInNewInstitution(...steps: Step[]) {
  return async (app: AppDriver) => {
    const lender = await Lender.create();
    await app.open(lender.admin);
    for (const step of steps) {
      await step(app, lender);
    }
  };
}

function checkClients(rows: string[]): Step {
  return async app => {
    await app.navigate('ClientImport');
    await app.pickFile('Choose file', buildClientFile(...rows));
    await app.expectText('Your columns');
  };
}

const checkLoans: Step = async (app, lender) => {
  await lender.createProduct({ name: 'Biashara' });
  await lender.createClient({ nationalId: '01234567' });
  await app.navigate('LoanImport');
  await app.pickDate('Cutover day', CUTOVER_DATE);
  await app.pickFile('Choose file', buildLoanFile(...LOAN_ROWS));
  await app.expectText('Your columns');
};

const checkStatement: Step = async (app, lender) => {
  await lender.admin.put('/settings/paybill', { paybill: '600123' });
  const { id, accountNo } = await lender.createActiveLoan({ disbursedOn: '2026-03-01' });
  const payment = { loanId: id, source: 'mpesa', amount: '300', receiptNo: 'UCF0X0X000' };
  await lender.admin.post('/payments', { ...payment, paidAt: '2026-03-15T08:00:00+03:00' });
  await app.navigate('Reconciliation');
  await app.press('Check a statement');
  await app.pickFile('Choose file', buildStatementFile('600123', accountNo, '15-03-2026', true));
  await app.expectText('Your columns');
};

const holdImport: Step = async app => {
  const json = { processedCount: 1500, totalCount: 4000 };
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await app.page.route(/dryRun=false/, () => {});
  await app.page.route('**/imports/progress', route => route.fulfill({ json, headers }));
};

const enterBalances: Step = async (app, { admin, branch }) => {
  const balance = { date: CUTOVER_DATE, cash: '48500', bank: '1250000', mpesa: '76250.50' };
  await admin.put(`/branches/${branch.id}/opening-balance`, balance);
  await admin.post('/branches', { name: 'Thika' });
  await app.navigate('OpeningBalances');
};

const press = (name: string | RegExp) => (app: AppDriver) => app.press(name);
const navigate = (route: string) => (app: AppDriver) => app.navigate(route);
const expectText = (text: string) => (app: AppDriver) => app.expectText(text);
const importLoans = (app: AppDriver) => confirmImport(app, 'Import 2 loans');
const loansImported = [checkLoans, importLoans, expectText('2 loans imported')];
const statementApplied: Step[] = [
  checkStatement,
  app => confirmImport(app, 'Apply 7 rows'),
  expectText('7 rows applied'),
];

const loadingScenes: Record<string, Step[]> = {
  overview: [...loansImported, navigate('Imports')],
  balances: [enterBalances],
  reconciliation: [...statementApplied, press('Done')],
};

const staticScenes: Record<string, Step[]> = {
  export: [navigate('Imports'), press(/^Export all records/)],
  'clients-file': [navigate('ClientImport')],
  'clients-check': [checkClients(CLIENT_ROWS)],
  'clients-errors': [checkClients(DAMAGED_CLIENT_ROWS)],
  'loans-file': [navigate('LoanImport')],
  'loans-check': [checkLoans],
  'loans-confirm': [checkLoans, press('Import 2 loans')],
  'loans-progress': [checkLoans, holdImport, importLoans],
  'loans-done': loansImported,
  'balances-form': [enterBalances, press('Enter')],
  'statement-file': [navigate('StatementImport')],
  'statement-check': [checkStatement],
  'statement-rows': [checkStatement, press(/^Receipts for loans/)],
  'statement-confirm': [checkStatement, press('Apply 7 rows')],
  'statement-done': statementApplied,
  'reversal-review': [...statementApplied, press('Done'), press('Mark as reviewed')],
};

captureScenes(
  'imports',
  Object.entries({ ...loadingScenes, ...staticScenes }).map(([name, steps]) => ({
    name,
    role: null,
    isStatic: name in staticScenes,
    open: runInNewInstitution(...steps),
  })),
);

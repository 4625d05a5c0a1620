import type { AppDriver } from '../support/AppDriver';
import { captureScenes } from '../support/scenes';

function openLastMonth(route: string) {
  return async (app: AppDriver) => {
    await app.navigate(route);
    await app.press('Last month');
  };
}

async function openExportMenu(app: AppDriver) {
  await app.navigate('IncomeStatement');
  await app.press('Export');
}

captureScenes('reports', [
  { name: 'menu', role: 'accountant', open: app => app.navigate('Reports') },
  { name: 'income-statement', open: openLastMonth('IncomeStatement') },
  { name: 'balance-sheet', open: app => app.navigate('BalanceSheet') },
  { name: 'trial-balance', open: app => app.navigate('TrialBalance') },
  { name: 'general-ledger', open: app => app.navigate('GeneralLedger') },
  { name: 'portfolio-at-risk', open: app => app.navigate('PortfolioAtRisk') },
  {
    name: 'loans-at-risk',
    open: async app => {
      await app.navigate('PortfolioAtRisk');
      await app.press(/late loans?$/);
    },
  },
  { name: 'collections', open: openLastMonth('CollectionsReport') },
  { name: 'disbursements', open: openLastMonth('DisbursementsReport') },
  {
    name: 'disbursed-loans',
    open: async app => {
      await openLastMonth('DisbursementsReport')(app);
      await app.press(/^Disbursed loans/);
    },
  },
  {
    name: 'loan-statement',
    open: async (app, user) => {
      const loan = await user.getFirst('/reports/loans-at-risk?bucket=days_31_to_60');
      await app.navigate('LoanStatement', { loanId: loan.id });
    },
  },
  {
    name: 'pdf',
    isStatic: true,
    open: async app => {
      await openLastMonth('IncomeStatement')(app);
      await app.press('View PDF');
      await app.findControl('Share').waitFor();
    },
  },
  { name: 'export-menu', isStatic: true, open: openExportMenu },
  {
    name: 'email',
    isStatic: true,
    open: async app => {
      await openExportMenu(app);
      await app.press(/^Send by email/);
    },
  },
]);

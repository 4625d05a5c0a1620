import { useTranslation } from 'react-i18next';
import { buildPath, type RemoteFile } from '@/api/transfers';
import type { Schemas } from '@/api/types';
import type { LedgerFilter } from '@/features/finance/useLedgerFilter';
import { useEmailLoanStatement, useEmailReport } from './api';

export type ExportFormat = Schemas['ExportFormat'];

/** A document that the server can return as a file or send by email. */
export interface ExportSource {
  title: string;
  getFile: (format: ExportFormat) => RemoteFile;
  sendEmail: (values: { recipient: string; format: ExportFormat }) => Promise<unknown>;
}

export type ExportQuery = LedgerFilter & { accountId?: string; bucket?: Schemas['RiskBucket'] };

const mimeTypes = { csv: 'text/csv', pdf: 'application/pdf' };

export function useReportExport(report: Schemas['ReportName'], query: ExportQuery): ExportSource {
  const { t } = useTranslation();
  const emailReport = useEmailReport();
  const path = { report };
  return {
    title: t(`reports.titles.${report}`),
    getFile: format => ({
      path: buildPath('/reports/{report}/export', { path, query: { ...query, format } }),
      name: `${report}_${query.from}_${query.to}.${format}`,
      mimeType: mimeTypes[format],
    }),
    sendEmail: values =>
      emailReport.mutateAsync({ params: { path }, body: { ...query, ...values } }),
  };
}

export function useLoanStatementExport(
  loanId: string,
  statement: Schemas['LoanStatement'],
): ExportSource {
  const { t } = useTranslation();
  const emailStatement = useEmailLoanStatement();
  const path = { loan_id: loanId };
  // An imported account number may contain characters that a filename cannot.
  const account = statement.accountNo.replace(/\W/g, '-');
  return {
    title: t('reports.loanStatement.title'),
    getFile: format => ({
      path: buildPath('/loans/{loan_id}/statement/export', { path, query: { format } }),
      name: `loan-statement_${account}_${statement.asOf}.${format}`,
      mimeType: mimeTypes[format],
    }),
    sendEmail: body => emailStatement.mutateAsync({ params: { path }, body }),
  };
}

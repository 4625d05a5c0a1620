import { useTranslation } from 'react-i18next';
import { formatMoney } from '@/lib/money';
import { Card, ConfirmationSheet, Divider, KeyValue, ReasonSheet, showToast } from '@/ui';
import {
  buildLoanParams,
  useApproveLoan,
  useCreditProfile,
  useRejectLoan,
  useWriteOffLoan,
} from '../../api';
import { describeLoan, describeTerm } from '../../descriptions';
import { CreditScoreRow } from '../CreditScoreRow';
import type { LoanSheetProps } from './LoanSheetProps';

export function ApproveSheet({ loan, onClose }: LoanSheetProps) {
  const { t } = useTranslation();
  const { data: profile } = useCreditProfile(loan.clientId);
  const approval = useApproveLoan();

  async function approveLoan() {
    await approval.mutateAsync({ params: buildLoanParams(loan.id) });
    showToast(t('loans.approve.done'));
  }

  return (
    <ConfirmationSheet
      title={t('loans.approve.title')}
      subtitle={describeLoan(loan)}
      message={t('loans.approve.message')}
      confirmLabel={t('loans.approve.confirm', { amount: loan.principal })}
      onConfirm={approveLoan}
      onClose={onClose}
    >
      <Card isInset>
        <KeyValue isTotal label={t('loans.cost.principal')} value={formatMoney(loan.principal)} />
        <KeyValue
          label={t('products.labels.term')}
          value={describeTerm(loan.period, loan.termCount)}
        />
        <KeyValue label={t('loans.cost.totalDue')} value={formatMoney(loan.totalDue)} />
        {profile && (
          <>
            <KeyValue
              label={t('loans.credit.available')}
              value={formatMoney(profile.availableLimit)}
            />
            <Divider />
            <CreditScoreRow score={profile.score} />
          </>
        )}
      </Card>
    </ConfirmationSheet>
  );
}

export function RejectSheet({ loan, onClose }: LoanSheetProps) {
  const { t } = useTranslation();
  const rejection = useRejectLoan();

  async function rejectLoan(reason: string) {
    await rejection.mutateAsync({ params: buildLoanParams(loan.id), body: { reason } });
    showToast(t('loans.reject.done'));
  }

  return (
    <ReasonSheet
      isDestructive
      title={t('loans.reject.title')}
      subtitle={describeLoan(loan)}
      message={t('loans.reject.message')}
      confirmLabel={t('loans.reject.confirm')}
      onConfirm={rejectLoan}
      onClose={onClose}
    />
  );
}

export function WriteOffSheet({ loan, onClose }: LoanSheetProps) {
  const { t } = useTranslation();
  const writeOff = useWriteOffLoan();

  async function writeOffLoan(note: string) {
    await writeOff.mutateAsync({ params: buildLoanParams(loan.id), body: { note } });
    showToast(t('loans.writeOff.done'));
  }

  return (
    <ReasonSheet
      isDestructive
      title={t('loans.writeOff.title')}
      subtitle={describeLoan(loan)}
      message={
        loan.disbursedOn
          ? t('loans.writeOff.message', { amount: loan.principalOutstanding })
          : t('loans.writeOff.undisbursedMessage')
      }
      confirmLabel={t('loans.writeOff.confirm')}
      onConfirm={writeOffLoan}
      onClose={onClose}
    />
  );
}

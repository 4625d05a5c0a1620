import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { describeLoan } from '@/features/loans/descriptions';
import { Card, ConfirmationSheet, ReasonSheet, showToast } from '@/ui';
import { useAssignPayment, useMovePayment } from '../api';
import { describePayment } from '../descriptions';
import { LoanBalanceRow } from './LoanBalanceRow';

export type TargetLoan = Pick<
  Schemas['PaymentLoan'],
  'id' | 'accountNo' | 'clientName' | 'balance'
>;

interface AssignmentSheetProps {
  payment: Schemas['PaymentDetail'];
  loan: TargetLoan;
  onClose: () => void;
}

export function AssignSheet({ payment, loan, onClose }: AssignmentSheetProps) {
  const { t } = useTranslation();
  const assignment = useAssignPayment();

  async function assignPayment() {
    const assigned = await assignment.mutateAsync({
      params: { path: { payment_id: payment.id } },
      body: { loanId: loan.id },
    });
    showToast(t('payments.assign.done', { balance: assigned.loan?.balance }));
  }

  return (
    <ConfirmationSheet
      title={t('payments.assign.title')}
      subtitle={describePayment(payment)}
      message={t('payments.assign.message')}
      confirmLabel={t('payments.assign.confirm', { amount: payment.amount })}
      onConfirm={assignPayment}
      onClose={onClose}
    >
      <Card isInset>
        <LoanBalanceRow loan={loan} />
      </Card>
    </ConfirmationSheet>
  );
}

export function MoveSheet({ payment, loan, onClose }: AssignmentSheetProps) {
  const { t } = useTranslation();
  const move = useMovePayment();

  async function movePayment(reason: string) {
    await move.mutateAsync({
      params: { path: { payment_id: payment.id } },
      body: { loanId: loan.id, reason },
    });
    showToast(t('payments.move.done'));
  }

  return (
    <ReasonSheet
      title={t('payments.move.title')}
      subtitle={describeLoan(loan)}
      message={t('payments.move.message', {
        name: payment.loan?.clientName,
        accountNo: payment.loan?.accountNo,
      })}
      confirmLabel={t('payments.move.confirm', { amount: payment.amount })}
      onConfirm={movePayment}
      onClose={onClose}
    />
  );
}

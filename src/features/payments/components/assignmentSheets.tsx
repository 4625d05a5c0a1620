import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useDevice } from '@/device/DeviceContext';
import { Avatar, Card, Column, ConfirmationSheet, ReasonSheet, Row, showToast, Text } from '@/ui';
import { useAssignPayment, useMovePayment } from '../api';
import { describePayment } from '../labels';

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
  const device = useDevice();
  const assignPayment = useAssignPayment();

  async function confirmAssignment() {
    const assigned = await assignPayment.mutateAsync({
      params: { path: { payment_id: payment.id } },
      body: { loanId: loan.id },
    });
    device.playConfirmationHaptic();
    showToast(t('payments.assign.done', { balance: assigned.loan?.balance }));
  }

  return (
    <ConfirmationSheet
      title={t('payments.assign.title')}
      subtitle={describePayment(payment)}
      message={t('payments.assign.message')}
      confirmLabel={t('payments.assign.confirm', { amount: payment.amount })}
      onConfirm={confirmAssignment}
      onClose={onClose}
    >
      <Card isInset>
        <Row>
          <Avatar name={loan.clientName} />
          <Column isFlexible>
            <Text weight="semibold">{loan.clientName}</Text>
            <Text variant="secondary" color="muted">
              {t('payments.detail.loanBalance', loan)}
            </Text>
          </Column>
        </Row>
      </Card>
    </ConfirmationSheet>
  );
}

export function MoveSheet({ payment, loan, onClose }: AssignmentSheetProps) {
  const { t } = useTranslation();
  const device = useDevice();
  const movePayment = useMovePayment();

  async function confirmMove(reason: string) {
    await movePayment.mutateAsync({
      params: { path: { payment_id: payment.id } },
      body: { loanId: loan.id, reason },
    });
    device.playConfirmationHaptic();
    showToast(t('payments.move.done'));
  }

  return (
    <ReasonSheet
      title={t('payments.move.title')}
      subtitle={`${loan.clientName} · ${loan.accountNo}`}
      message={t('payments.move.message', {
        name: payment.loan?.clientName,
        accountNo: payment.loan?.accountNo,
      })}
      confirmLabel={t('payments.move.confirm', { amount: payment.amount })}
      onConfirm={confirmMove}
      onClose={onClose}
    />
  );
}

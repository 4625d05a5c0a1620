import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatDate } from '@/lib/dates';
import { formatCount, formatMoney, isZero } from '@/lib/money';
import { Card, Column, Divider, KeyValue, Sheet } from '@/ui';
import { describeLoan } from '../../descriptions';

interface InstallmentSheetProps {
  loan: Schemas['LoanDetail'];
  installment: Schemas['InstallmentDetail'];
  onClose: () => void;
}

export function InstallmentSheet({ loan, installment, onClose }: InstallmentSheetProps) {
  const { t } = useTranslation();
  const { no, dueDate, settledOn, daysLate, penalty, penaltyWaived, status } = installment;
  return (
    <Sheet
      title={t('loans.schedule.installment', { no })}
      subtitle={describeLoan(loan)}
      onClose={onClose}
    >
      <Column gap="sm">
        <KeyValue label={t('loans.schedule.dueDate')} value={formatDate(dueDate)} />
        {settledOn && (
          <KeyValue
            label={t('loans.schedule.settledOn')}
            value={formatDate(settledOn)}
            color="success"
          />
        )}
        {daysLate > 0 && (
          <KeyValue
            label={t('loans.schedule.lateness')}
            value={formatCount(daysLate)}
            color="danger"
          />
        )}
        {!isZero(penaltyWaived) && (
          <KeyValue label={t('loans.schedule.waived')} value={formatMoney(penaltyWaived)} />
        )}
      </Column>
      <Card isInset>
        <KeyValue label={t('loans.cost.principal')} value={formatMoney(installment.principalDue)} />
        <KeyValue label={t('loans.cost.interest')} value={formatMoney(installment.interestDue)} />
        <KeyValue
          label={t('loans.schedule.penalty')}
          value={isZero(penalty) ? t('common.none') : formatMoney(penalty)}
        />
        <KeyValue label={t('loans.schedule.paid')} value={formatMoney(installment.paid)} />
        <Divider />
        <KeyValue
          isTotal
          label={t('loans.schedule.unpaid')}
          value={formatMoney(installment.unpaid)}
          color={status === 'late' ? 'danger' : 'text'}
        />
      </Card>
    </Sheet>
  );
}

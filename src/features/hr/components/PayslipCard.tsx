import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { isNegative, isZero } from '@/lib/money';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Avatar, RecordCard, Text } from '@/ui';
import { formatChange } from '../format';

export function PayslipCard({ payslip }: { payslip: Schemas['PayslipDetail'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { runId, employeeId, employeeName, net, netChange } = payslip;
  const remarks = [
    payslip.employedDays < payslip.workingDays &&
      t('hr.payslip.daysEmployed', { count: payslip.employedDays, total: payslip.workingDays }),
    payslip.absentDays > 0 && t('hr.payslip.daysAbsent', { count: payslip.absentDays }),
    payslip.carriedAbsentDays > 0 &&
      t('hr.payslip.daysCarried', { count: payslip.carriedAbsentDays }),
  ].filter(Boolean);
  return (
    <RecordCard
      leading={<Avatar name={employeeName} />}
      title={employeeName}
      subtitle={remarks.join(' · ') || payslip.role}
      amount={net}
      amountColor={isNegative(net) ? 'danger' : 'text'}
      badge={
        netChange !== null &&
        !isZero(netChange) && (
          <Text
            isTabular
            variant="caption"
            weight="semibold"
            color={isNegative(netChange) ? 'warning' : 'success'}
            style={{ flexShrink: 0 }}
          >
            {formatChange(netChange)}
          </Text>
        )
      }
      onPress={() => navigation.navigate('Payslip', { runId, employeeId })}
    />
  );
}

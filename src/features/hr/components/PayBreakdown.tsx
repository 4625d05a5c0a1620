import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatMoney } from '@/lib/money';
import { Card, Column, Divider, KeyValue, Text } from '@/ui';
import { formatDeduction } from '../format';

/** How a payslip's net pay was reached. */
export function PayBreakdown({ payslip }: { payslip: Schemas['PayslipDetail'] }) {
  const { t } = useTranslation();
  const rate = { amount: payslip.monthlyBasicPay, total: payslip.workingDays };
  return (
    <Card>
      <Column>
        <KeyValue label={t('hr.pay.basic_pay')} value={formatMoney(payslip.basicPay)} />
        {payslip.employedDays < payslip.workingDays && (
          <Formula text={t('hr.payslip.prorated', { ...rate, count: payslip.employedDays })} />
        )}
      </Column>
      <KeyValue label={t('hr.pay.allowances')} value={formatMoney(payslip.allowances)} />
      <KeyValue isTotal label={t('hr.pay.gross')} value={formatMoney(payslip.gross)} />
      <Divider />
      <Column>
        <KeyValue
          label={t('hr.pay.absence_deduction')}
          value={formatDeduction(payslip.absenceDeduction)}
        />
        {payslip.absentDays > 0 && (
          <Formula text={t('hr.payslip.absence', { ...rate, count: payslip.absentDays })} />
        )}
        {payslip.carriedAbsentDays > 0 && (
          <Formula text={t('hr.payslip.carried', { count: payslip.carriedAbsentDays })} />
        )}
      </Column>
      <KeyValue
        label={t('hr.pay.other_deductions')}
        value={formatDeduction(payslip.otherDeductions)}
      />
      <Divider />
      <KeyValue isTotal label={t('hr.pay.net')} value={formatMoney(payslip.net)} />
    </Card>
  );
}

function Formula({ text }: { text: string }) {
  return (
    <Text variant="caption" color="muted">
      {text}
    </Text>
  );
}

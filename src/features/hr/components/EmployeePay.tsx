import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatMonth } from '@/lib/dates';
import { formatMoney } from '@/lib/money';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Card,
  Divider,
  EmptyState,
  IconTile,
  KeyValue,
  QueryView,
  RecordRow,
  RowGroup,
  Section,
} from '@/ui';
import { useEmployeePayslips } from '../api';
import { formatDeduction } from '../format';

export function EmployeePay({ employee }: { employee: Schemas['EmployeeDetail'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useEmployeePayslips(employee.id);
  return (
    <>
      <Section title={t('hr.employee.monthlyPay')}>
        <Card>
          <KeyValue label={t('hr.pay.basic_pay')} value={formatMoney(employee.basicPay)} />
          <KeyValue label={t('hr.pay.allowances')} value={formatMoney(employee.allowances)} />
          <KeyValue label={t('hr.pay.deductions')} value={formatDeduction(employee.deductions)} />
          <Divider />
          <KeyValue
            isTotal
            label={t('hr.employee.fullMonthNet')}
            value={formatMoney(employee.fullMonthNet)}
          />
        </Card>
      </Section>
      <Section title={t('hr.payroll.payslips')}>
        <QueryView query={query} skeletonRowCount={2}>
          {payslips =>
            payslips.length === 0 ? (
              <EmptyState
                icon="file-document-outline"
                title={t('hr.employee.noPayslipsTitle')}
                message={t('hr.employee.noPayslipsMessage')}
              />
            ) : (
              <RowGroup>
                {payslips.map(({ runId, month, state, net }) => (
                  <RecordRow
                    key={runId}
                    leading={<IconTile name="file-document-outline" />}
                    title={formatMonth(month)}
                    subtitle={t(`states.${state}`)}
                    amount={net}
                    onPress={() =>
                      navigation.navigate('Payslip', { runId, employeeId: employee.id })
                    }
                  />
                ))}
              </RowGroup>
            )
          }
        </QueryView>
      </Section>
    </>
  );
}

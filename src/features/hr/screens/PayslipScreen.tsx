import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatMonth } from '@/lib/dates';
import { formatAmount, isNegative } from '@/lib/money';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Avatar,
  Button,
  Card,
  FloatingActions,
  getVisibleData,
  Headline,
  Icon,
  KeyValue,
  Notice,
  QueryView,
  RecordCard,
  Screen,
  ScrollBody,
  Section,
  Text,
} from '@/ui';
import { getPayslipFile, usePayrollRun } from '../api';
import { PayBreakdown } from '../components/PayBreakdown';

export function PayslipScreen({ route }: RouteProps<'Payslip'>) {
  const { runId, employeeId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = usePayrollRun(runId);
  const run = getVisibleData(query);
  const title = t('hr.payslip.title');
  return (
    <Screen title={title}>
      <ScrollBody>
        <QueryView query={query}>
          {data => <PayslipBody run={data} employeeId={employeeId} />}
        </QueryView>
      </ScrollBody>
      {run && run.state !== 'draft' && (
        <FloatingActions>
          <Button
            icon="file-pdf-box"
            label={t('hr.payslip.openPdf')}
            onPress={() =>
              navigation.navigate('FileViewer', {
                title,
                file: getPayslipFile(run, employeeId),
              })
            }
          />
        </FloatingActions>
      )}
    </Screen>
  );
}

interface PayslipBodyProps {
  run: Schemas['PayrollRunDetail'];
  employeeId: string;
}

function PayslipBody({ run, employeeId }: PayslipBodyProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const payslip = run.payslips.find(item => item.employeeId === employeeId);
  if (!payslip) {
    return <Notice tone="muted" message={t('hr.payslip.notInRun')} />;
  }
  return (
    <>
      <Headline
        label={t('hr.pay.net')}
        amount={payslip.net}
        caption={`${formatMonth(run.month)} · ${t(`states.${run.state}`)}`}
      />
      {isNegative(payslip.net) && (
        <Notice
          tone="danger"
          message={t('hr.errors.negative_net_pay', { name: payslip.employeeName })}
        />
      )}
      <RecordCard
        leading={<Avatar name={payslip.employeeName} />}
        title={payslip.employeeName}
        subtitle={payslip.role}
        badge={<Icon name="chevron-right" color="muted" />}
        onPress={() => navigation.navigate('Employee', { employeeId })}
      />
      <Section title={t('hr.payslip.breakdown')}>
        <PayBreakdown payslip={payslip} />
      </Section>
      {payslip.netChange !== null && (
        <Section title={t('hr.payslip.changes')}>
          <Card>
            {payslip.changes.length === 0 && <Text color="muted">{t('hr.payroll.noChange')}</Text>}
            {payslip.changes.map(({ component, previous, current }) => (
              <KeyValue
                key={component}
                label={t(`hr.pay.${component}`)}
                value={`${formatAmount(previous)} → ${formatAmount(current)}`}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}

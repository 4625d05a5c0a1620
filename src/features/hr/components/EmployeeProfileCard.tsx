import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatDate } from '@/lib/dates';
import { formatPhone } from '@/lib/phone';
import { Avatar, Badge, CallButton, Card, Column, Divider, KeyValue, Row, Text } from '@/ui';

export function EmployeeProfileCard({ employee }: { employee: Schemas['EmployeeDetail'] }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Avatar name={employee.name} size={56} />
        <Column isFlexible gap="xs" align="flex-start">
          <Text role="heading" variant="heading">
            {employee.name}
          </Text>
          <Text variant="secondary" color="muted">
            {`${employee.role} · ${employee.branchName}`}
          </Text>
          {!employee.active && <Badge tone="muted" label={t('hr.employees.left')} />}
        </Column>
        <CallButton phone={employee.phone} />
      </Row>
      <Divider />
      <Column gap="sm">
        <KeyValue label={t('hr.fields.phone')} value={formatPhone(employee.phone)} />
        <KeyValue label={t('hr.fields.nationalId')} value={employee.nationalId} />
        <KeyValue label={t('hr.fields.startDate')} value={formatDate(employee.startDate)} />
        {!!employee.endDate && (
          <KeyValue label={t('hr.fields.endDate')} value={formatDate(employee.endDate)} />
        )}
      </Column>
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { getAccountName } from '@/features/finance/accountNames';
import { formatAmount } from '@/lib/money';
import { Card, Column, Icon, KeyValue, Row, Text } from '@/ui';

interface LedgerAccountCardProps {
  summary: Schemas['GeneralLedgerAccount'];
  onPress: () => void;
}

export function LedgerAccountCard({ summary, onPress }: LedgerAccountCardProps) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <Row gap="sm">
        <Column isFlexible>
          <Text weight="semibold">{getAccountName(summary.account)}</Text>
        </Column>
        <Text isTabular variant="caption" color="muted">
          {summary.account.code}
        </Text>
        <Icon name="chevron-right" size={18} color="muted" />
      </Row>
      <Column gap="xs">
        <KeyValue
          label={t('reports.ledger.opening')}
          value={formatAmount(summary.openingBalance)}
        />
        <KeyValue label={t('reports.debits')} value={formatAmount(summary.debits)} />
        <KeyValue label={t('reports.credits')} value={formatAmount(summary.credits)} />
        <KeyValue
          isTotal
          label={t('reports.ledger.closing')}
          value={formatAmount(summary.closingBalance)}
        />
      </Column>
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { formatDate, toLocalDate } from '@/lib/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { spacing } from '@/theme';
import {
  Column,
  EmptyState,
  Money,
  PagedSection,
  ProgressBar,
  Row,
  StateBadge,
  Text,
  Touchable,
} from '@/ui';
import { useLoans } from '../api';
import { describeStanding } from '../descriptions';

export function ClientLoansSection({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const query = useLoans({ clientId });
  return (
    <PagedSection
      query={query}
      renderItem={loan => <ClientLoanRow loan={loan} />}
      empty={
        <EmptyState
          icon="hand-coin-outline"
          title={t('loans.list.emptyTitle')}
          message={t('loans.list.emptyForClient')}
        />
      }
    />
  );
}

function ClientLoanRow({ loan }: { loan: Schemas['LoanSummary'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOverdue = loan.state === 'overdue';
  const startedOn = loan.disbursedOn ?? toLocalDate(loan.appliedAt);
  return (
    <Touchable onPress={() => navigation.navigate('Loan', { loanId: loan.id })} style={styles.row}>
      <Column gap="xs">
        <Row justify="space-between">
          <Money amount={loan.principal} variant="subheading" />
          <StateBadge state={loan.state} />
        </Row>
        <Text variant="secondary" color="muted">
          {[loan.accountNo, loan.productName, formatDate(startedOn)].join(' · ')}
        </Text>
      </Column>
      {(isOverdue || loan.state === 'active') && (
        <>
          <ProgressBar
            ratio={loan.repaidPct / 100}
            label={t('loans.overview.repaid')}
            color={isOverdue ? 'danger' : 'primary'}
          />
          <Row justify="space-between">
            <Text isTabular variant="secondary" weight="medium">
              {t('loans.list.left', { amount: loan.balance })}
            </Text>
            <Text variant="secondary" color={isOverdue ? 'danger' : 'muted'}>
              {describeStanding(loan)}
            </Text>
          </Row>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg, gap: spacing.sm } });

import { useTranslation } from 'react-i18next';
import { usePermission } from '@/api/currentUser';
import type { Schemas } from '@/api/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { sizes } from '@/theme';
import {
  Avatar,
  CallButton,
  Card,
  Column,
  Divider,
  Icon,
  Money,
  ProgressBar,
  Row,
  StateBadge,
  Text,
  Touchable,
} from '@/ui';
import { describeTerm, isOwed } from '../../descriptions';

interface LoanProps {
  loan: Schemas['LoanDetail'];
}

function getAmountName(loan: Schemas['LoanDetail']) {
  if (isOwed(loan)) {
    return loan.state === 'written_off' ? 'unrecovered' : 'balance';
  }
  return loan.disbursedOn ? 'borrowed' : 'requested';
}

export function BalanceCard({ loan }: LoanProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="xs">
        <Column isFlexible>
          <ClientLink loan={loan} />
        </Column>
        {loan.clientPhone && <CallButton phone={loan.clientPhone} />}
      </Row>
      <Divider />
      <Column>
        <Row justify="space-between">
          <Text variant="secondary" color="muted">
            {t(`loans.overview.${getAmountName(loan)}`)}
          </Text>
          <StateBadge state={loan.state} />
        </Row>
        <Money variant="display" amount={isOwed(loan) ? loan.balance : loan.principal} />
      </Column>
      {loan.disbursedOn ? (
        <RepaymentProgress loan={loan} />
      ) : (
        <Text isTabular variant="secondary" color="muted">
          {t(`loans.overview.planned.${loan.period}`, {
            amount: loan.installments[0]?.amount ?? loan.totalDue,
            term: describeTerm(loan.period, loan.termCount),
          })}
        </Text>
      )}
    </Card>
  );
}

function ClientLink({ loan }: LoanProps) {
  const navigation = useAppNavigation();
  const canOpenClient = usePermission('manage_clients');
  const content = (
    <Row style={{ minHeight: sizes.touchTarget }}>
      <Avatar name={loan.clientName} photoPath={loan.clientPhotoPath} size={44} />
      <Column isFlexible>
        <Text variant="subheading">{loan.clientName}</Text>
        <Text variant="secondary" color="muted">
          {`${loan.productName} · ${loan.branchName}`}
        </Text>
      </Column>
      {canOpenClient && <Icon name="chevron-right" color="muted" />}
    </Row>
  );
  return canOpenClient ? (
    <Touchable onPress={() => navigation.navigate('Client', { clientId: loan.clientId })}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

function RepaymentProgress({ loan }: LoanProps) {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      {loan.state !== 'written_off' && (
        <ProgressBar ratio={loan.repaidPct / 100} label={t('loans.overview.repaid')} />
      )}
      <Row wraps gap="xs" justify="space-between">
        <Text isTabular variant="secondary" color="muted">
          {t('loans.overview.paidSoFar', { amount: loan.amountPaid })}
        </Text>
        <Text isTabular variant="secondary" color="muted">
          {t('loans.overview.installmentsPaid', {
            paid: loan.paidInstallmentCount,
            total: loan.termCount,
          })}
        </Text>
      </Row>
    </Column>
  );
}

import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatShortDate, getToday } from '@/lib/dates';
import { formatPhone } from '@/lib/phone';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Avatar,
  Badge,
  CallButton,
  Column,
  IconButton,
  RecordCard,
  Row,
  StateBadge,
  Text,
} from '@/ui';
import { PromiseLine } from './PromiseLine';

type WorklistLoan = Schemas['WorklistLoan'];

interface WorklistCardProps {
  loan: WorklistLoan;
  /** Shows the next installment even if the loan has arrears. */
  showsNextDue: boolean;
  onSendSms: () => void;
  onAddFollowUp: () => void;
}

export function WorklistCard({ loan, showsNextDue, onSendSms, onAddFollowUp }: WorklistCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = loan.clientName;
  const isOverdue = loan.state === 'overdue';
  const showsArrears = isOverdue && !showsNextDue;
  return (
    <RecordCard
      leading={<Avatar name={name} photoPath={loan.clientPhotoPath} />}
      title={name}
      subtitle={loan.accountNo}
      amount={showsArrears ? loan.arrears : loan.nextDueDate ? loan.nextDueAmount : loan.balance}
      amountColor={showsArrears ? 'danger' : 'text'}
      badge={<TimingBadge loan={loan} showsArrears={showsArrears} />}
      onPress={() => navigation.navigate('Loan', { loanId: loan.id })}
    >
      {isOverdue && showsNextDue && (
        <Text variant="caption" weight="semibold" color="danger">
          {t('collections.plusArrears', { amount: loan.arrears })}
        </Text>
      )}
      <Row gap="xs">
        <Column isFlexible>
          <LatestContact loan={loan} />
        </Column>
        <Row style={{ gap: 0 }}>
          <CallButton phone={loan.clientPhone} label={t('collections.actions.call', { name })} />
          <IconButton
            variant="round"
            icon="message-text-outline"
            label={t('collections.actions.sms', { name })}
            onPress={onSendSms}
          />
          <IconButton
            variant="round"
            icon="note-edit-outline"
            label={t('collections.actions.note', { name })}
            onPress={onAddFollowUp}
          />
        </Row>
      </Row>
    </RecordCard>
  );
}

function TimingBadge({ loan, showsArrears }: { loan: WorklistLoan; showsArrears: boolean }) {
  const { t } = useTranslation();
  const today = getToday();
  if (showsArrears) {
    return <Badge tone="danger" label={t('loans.daysLate', { count: loan.daysLate })} />;
  }
  if (!loan.nextDueDate) {
    return <StateBadge state={loan.state} />;
  }
  if (loan.nextDueDate === today) {
    return <Badge tone="warning" label={t('collections.dueToday')} />;
  }
  const day = formatShortDate(loan.nextDueDate);
  return loan.nextDueDate < today ? (
    <Badge tone="warning" label={t('collections.wasDueOn', { day })} />
  ) : (
    <Badge tone="info" label={t('loans.dueOn', { day })} />
  );
}

function LatestContact({ loan: { followUp, clientPhone } }: { loan: WorklistLoan }) {
  if (followUp?.promiseDate) {
    return <PromiseLine followUp={followUp} />;
  }
  return (
    <Text variant="caption" color="muted" numberOfLines={2}>
      {followUp?.note ?? formatPhone(clientPhone)}
    </Text>
  );
}

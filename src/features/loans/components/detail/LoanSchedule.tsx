import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatDate } from '@/lib/dates';
import { isZero } from '@/lib/money';
import { Column, getStateTone, MenuRow, Money, Notice, RowGroup, Section, StateBadge } from '@/ui';
import { InstallmentNumber, PlannedInstallmentRow } from '../InstallmentRow';
import { InstallmentSheet } from './InstallmentSheet';

type Installment = Schemas['InstallmentDetail'];

export function LoanSchedule({ loan }: { loan: Schemas['LoanDetail'] }) {
  const { t } = useTranslation();
  const [selectedNo, setSelectedNo] = useState<number | null>(null);
  const selected = loan.installments.find(installment => installment.no === selectedNo);

  if (!loan.disbursedOn) {
    return (
      <>
        <Notice message={t('loans.schedule.provisional')} />
        <RowGroup>
          {loan.installments.map(installment => (
            <PlannedInstallmentRow key={installment.no} installment={installment} />
          ))}
        </RowGroup>
      </>
    );
  }
  return (
    <Section
      title={t('loans.schedule.paidCount', {
        paid: loan.paidInstallmentCount,
        total: loan.termCount,
      })}
      detail={t('loans.list.left', { amount: loan.balance })}
    >
      <RowGroup>
        {loan.installments.map(installment => (
          <ScheduleRow
            key={installment.no}
            installment={installment}
            state={getInstallmentState(loan, installment)}
            onPress={() => setSelectedNo(installment.no)}
          />
        ))}
      </RowGroup>
      {selected && (
        <InstallmentSheet loan={loan} installment={selected} onClose={() => setSelectedNo(null)} />
      )}
    </Section>
  );
}

/** Null for an installment after the next one, which needs no attention yet. */
function getInstallmentState(loan: Schemas['LoanDetail'], installment: Installment) {
  if (installment.status !== 'paid' && loan.state === 'written_off') {
    return 'written_off';
  }
  const isUpcoming = installment.status === 'due' && installment.dueDate !== loan.nextDueDate;
  return isUpcoming ? null : installment.status;
}

interface ScheduleRowProps {
  installment: Installment;
  state: ReturnType<typeof getInstallmentState>;
  onPress: () => void;
}

function ScheduleRow({ installment, state, onPress }: ScheduleRowProps) {
  const { t } = useTranslation();
  const { no, dueDate, settledOn, daysLate, paid, unpaid } = installment;
  const notes = settledOn
    ? [t('loans.schedule.paidOn', { day: settledOn })]
    : [
        daysLate > 0 && t('loans.daysLate', { count: daysLate }),
        !isZero(paid) && t('loans.schedule.partPaid', { amount: paid }),
      ];
  return (
    <MenuRow
      hidesChevron
      leading={<InstallmentNumber no={no} tone={state ? getStateTone(state) : 'muted'} />}
      label={formatDate(dueDate)}
      description={notes.filter(Boolean).join(' · ')}
      accessory={
        <Column gap="xs" align="flex-end">
          <Money amount={settledOn ? paid : unpaid} color={state === 'late' ? 'danger' : 'text'} />
          {state && <StateBadge state={state} />}
        </Column>
      }
      onPress={onPress}
    />
  );
}

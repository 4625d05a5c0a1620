import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryOf, Schemas } from '@/api/types';
import { describeLoan } from '@/features/loans/descriptions';
import { SmsSheet } from '@/features/messaging/components/SmsSheet';
import { EmptyState, NoMatchesState, PagedList } from '@/ui';
import { useWorklist } from '../api';
import { FollowUpSheet } from './FollowUpSheet';
import { WorklistCard } from './WorklistCard';

interface WorklistBodyProps {
  filter: QueryOf<'/collections/loans'> & { worklist: Schemas['Worklist'] };
  header?: ReactNode;
}

interface OpenSheet {
  name: 'sms' | 'followUp';
  loan: Schemas['WorklistLoan'];
}

/** A worklist as the body of a Screen. It owns the sheets, because rows are recycled. */
export function WorklistBody({ filter, header }: WorklistBodyProps) {
  const { t } = useTranslation();
  const query = useWorklist(filter);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setSheet(null);
  const { worklist, search, band } = filter;
  return (
    <>
      <PagedList
        query={query}
        header={search ? undefined : header}
        renderItem={loan => (
          <WorklistCard
            loan={loan}
            showsNextDue={worklist === 'due_today' || worklist === 'due_this_week'}
            onSendSms={() => setSheet({ name: 'sms', loan })}
            onAddFollowUp={() => setSheet({ name: 'followUp', loan })}
          />
        )}
        empty={
          search || band ? (
            <NoMatchesState />
          ) : (
            <EmptyState
              icon="calendar-check-outline"
              title={t(`collections.empty.${worklist}.title`)}
              message={t(`collections.empty.${worklist}.message`)}
            />
          )
        }
      />
      {sheet?.name === 'sms' && (
        <SmsSheet
          client={{
            id: sheet.loan.clientId,
            fullName: sheet.loan.clientName,
            phone: sheet.loan.clientPhone,
          }}
          loanId={sheet.loan.id}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'followUp' && (
        <FollowUpSheet
          loanId={sheet.loan.id}
          subtitle={describeLoan(sheet.loan)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

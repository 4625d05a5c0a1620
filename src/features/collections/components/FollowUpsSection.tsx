import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, PagedSection, SectionHeader } from '@/ui';
import { useFollowUps } from '../api';
import { ClientFollowUpDrafts, FollowUpDrafts } from './FollowUpDrafts';
import { FollowUpRow } from './FollowUpRow';
import { FollowUpSheet } from './FollowUpSheet';

interface FollowUpsSectionProps {
  loanId?: string;
  clientId?: string;
}

/** The follow-ups of one loan, or of all of a client's loans, for a ScrollBody. */
export function FollowUpsSection({ loanId, clientId }: FollowUpsSectionProps) {
  const { t } = useTranslation();
  const query = useFollowUps({ loanId, clientId, limit: 10 });
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: t('collections.followUps.add'), onPress: () => setIsAdding(true) };
  return (
    <Column gap="sm">
      {loanId && <SectionHeader title={t('collections.followUps.title')} action={addAction} />}
      {loanId && <FollowUpDrafts loanIds={[loanId]} />}
      {clientId && <ClientFollowUpDrafts clientId={clientId} />}
      <PagedSection
        query={query}
        renderItem={followUp => <FollowUpRow followUp={followUp} showsLoan={!loanId} />}
        empty={
          <EmptyState
            icon="note-edit-outline"
            title={t('collections.followUps.emptyTitle')}
            message={t(`collections.followUps.${loanId ? 'emptyForLoan' : 'emptyForClient'}`)}
          />
        }
      />
      {loanId && isAdding && <FollowUpSheet loanId={loanId} onClose={() => setIsAdding(false)} />}
    </Column>
  );
}

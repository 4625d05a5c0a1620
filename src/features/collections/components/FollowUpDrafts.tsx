import { useLoans } from '@/features/loans/api';
import { DraftList } from '@/features/sync/components/DraftList';
import { filterDrafts, useDrafts } from '@/offline/drafts';
import { listItems } from '@/ui';

export function FollowUpDrafts({ loanIds }: { loanIds: string[] }) {
  const drafts = filterDrafts(useDrafts(), 'follow_up');
  return <DraftList drafts={drafts.filter(draft => loanIds.includes(draft.values.loanId))} />;
}

export function ClientFollowUpDrafts({ clientId }: { clientId: string }) {
  const loans = listItems(useLoans({ clientId }).data);
  return <FollowUpDrafts loanIds={loans.map(loan => loan.id)} />;
}

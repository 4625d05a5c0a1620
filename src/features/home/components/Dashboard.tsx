import { useCurrentUser } from '@/api/currentUser';
import { QueryView } from '@/ui';
import { useDashboard } from '../api';
import { AttentionSection } from './AttentionSection';
import { CashSection } from './CashSection';
import { CollectionTrendSection } from './CollectionTrendSection';
import { FollowUpSection } from './FollowUpSection';
import { DueTodayHeadline, PortfolioHeadline } from './Headlines';
import { MonthSection } from './MonthSection';
import { PortfolioSection } from './PortfolioSection';
import { QuickActions } from './QuickActions';
import { SetupChecklist } from './SetupChecklist';

export function Dashboard({ branchId }: { branchId: string | undefined }) {
  const { role } = useCurrentUser();
  const query = useDashboard(branchId);
  const Headline = role === 'officer' ? DueTodayHeadline : PortfolioHeadline;
  // The quick actions are outside the QueryView, so that they work while the figures do not load.
  return (
    <>
      <QueryView query={query} skeletonRowCount={2}>
        {dashboard => <Headline dashboard={dashboard} branchId={branchId} />}
      </QueryView>
      <QuickActions />
      {query.data && (
        <>
          <SetupChecklist items={query.data.setup} />
          <AttentionSection dashboard={query.data} branchId={branchId} />
          {role === 'officer' && <FollowUpSection branchId={branchId} />}
          {role === 'accountant' && <CashSection branchId={branchId} />}
          <MonthSection dashboard={query.data} branchId={branchId} />
          {query.data.openLoanCount > 0 && (
            <>
              <CollectionTrendSection branchId={branchId} today={query.data.today} />
              <PortfolioSection dashboard={query.data} branchId={branchId} />
            </>
          )}
        </>
      )}
    </>
  );
}

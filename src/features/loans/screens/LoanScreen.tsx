import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/api/currentUser';
import type { Permission, Schemas } from '@/api/types';
import { FollowUpsSection } from '@/features/collections/components/FollowUpsSection';
import { DocumentsSection } from '@/features/documents/components/DocumentsSection';
import { PaymentsSection } from '@/features/payments/components/PaymentsSection';
import type { RouteProps } from '@/navigation/types';
import { getVisibleData, QueryView, Screen, ScrollBody, UnderlinedTabs } from '@/ui';
import { useLoan, useSavedLoan } from '../api';
import { hasMenuItems, LoanActionButtons, LoanMenuSheet } from '../components/actions/LoanActions';
import { LoanActionSheet } from '../components/actions/LoanActionSheet';
import { ActivityTimeline } from '../components/detail/ActivityTimeline';
import { LoanOverview } from '../components/detail/LoanOverview';
import { LoanSchedule } from '../components/detail/LoanSchedule';
import { SavedLoanView } from '../components/detail/SavedLoanView';

type Loan = Schemas['LoanDetail'];

const TABS = ['overview', 'schedule', 'payments', 'activity', 'followUps', 'documents'] as const;

type Tab = (typeof TABS)[number];

function listVisibleTabs(loan: Loan, permissions: Permission[]): Tab[] {
  const isDisbursed = loan.disbursedOn !== null;
  const visibility: Partial<Record<Tab, boolean>> = {
    payments: isDisbursed,
    followUps: isDisbursed && permissions.includes('follow_up_loans'),
    documents: permissions.includes('manage_clients'),
  };
  return TABS.filter(tab => visibility[tab] ?? true);
}

export function LoanScreen({ route }: RouteProps<'Loan'>) {
  const { t } = useTranslation();
  const { permissions } = useCurrentUser();
  const query = useLoan(route.params.loanId);
  const loan = getVisibleData(query);
  const savedQuery = useSavedLoan(route.params.loanId);
  const [tab, setTab] = useState<Tab>('overview');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [action, setAction] = useState<Schemas['LoanActionName'] | null>(null);

  if (!loan && savedQuery.data) {
    return (
      <Screen title={t('loans.detail.title', { accountNo: savedQuery.data.accountNo })}>
        <SavedLoanView query={savedQuery} />
      </Screen>
    );
  }

  const menuButton = {
    icon: 'dots-vertical',
    label: t('common.moreActions'),
    onPress: () => setIsMenuOpen(true),
  } as const;

  return (
    <Screen
      title={
        loan
          ? t('loans.detail.title', { accountNo: loan.accountNo })
          : t('loans.detail.loadingTitle')
      }
      headerAction={loan && hasMenuItems(loan) ? menuButton : undefined}
      toolbar={
        loan && (
          <UnderlinedTabs
            options={listVisibleTabs(loan, permissions).map(value => ({
              value,
              label: t(`loans.detail.tabs.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        )
      }
    >
      {/* The key starts each tab scrolled to its top. */}
      <ScrollBody key={tab}>
        <QueryView query={query}>{data => <TabContent tab={tab} loan={data} />}</QueryView>
      </ScrollBody>
      {loan && <LoanActionButtons loan={loan} onSelect={setAction} />}
      {loan && isMenuOpen && (
        <LoanMenuSheet loan={loan} onSelect={setAction} onClose={() => setIsMenuOpen(false)} />
      )}
      {loan && action && (
        <LoanActionSheet action={action} loan={loan} onClose={() => setAction(null)} />
      )}
    </Screen>
  );
}

function TabContent({ tab, loan }: { tab: Tab; loan: Loan }) {
  switch (tab) {
    case 'overview':
      return <LoanOverview loan={loan} />;
    case 'schedule':
      return <LoanSchedule loan={loan} />;
    case 'payments':
      return <PaymentsSection loanId={loan.id} />;
    case 'activity':
      return <ActivityTimeline loanId={loan.id} />;
    case 'followUps':
      return <FollowUpsSection loanId={loan.id} />;
    case 'documents':
      return <DocumentsSection ownerType="loan" ownerId={loan.id} />;
  }
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '@/api/currentUser';
import { BranchFilter } from '@/features/branches/components/BranchFilter';
import { HrHomeSection } from '@/features/hr/components/HrHomeSection';
import { UnsentNotice } from '@/features/sync/components/UnsentNotice';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Logo, Row, Screen, ScrollBody } from '@/ui';
import { Dashboard } from '../components/Dashboard';
import { Greeting } from '../components/Greeting';

export function HomeScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const canViewLoans = usePermission('view_loans');
  const [branchId, setBranchId] = useState<string>();
  return (
    <Screen
      headerContent={<Logo />}
      headerAction={
        canViewLoans
          ? { icon: 'magnify', label: t('common.search'), onPress: () => navigate('Search') }
          : undefined
      }
    >
      <ScrollBody>
        <Row gap="sm" justify="space-between">
          <Greeting />
          {canViewLoans && <BranchFilter value={branchId} onChange={setBranchId} />}
        </Row>
        <UnsentNotice />
        {canViewLoans ? <Dashboard branchId={branchId} /> : <HrHomeSection />}
      </ScrollBody>
    </Screen>
  );
}

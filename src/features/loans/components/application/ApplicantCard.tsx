import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '@/api/currentUser';
import { useClient } from '@/features/clients/api';
import { CreditLimitSheet } from '@/features/clients/components/CreditLimitSheet';
import { isZero } from '@/lib/money';
import { Avatar, MenuRow, Notice, QueryView, RowGroup } from '@/ui';
import { useCreditProfile } from '../../api';

interface ApplicantCardProps {
  clientId: string;
  onChange: () => void;
}

/** The client, what they may borrow, and why if that is nothing. */
export function ApplicantCard({ clientId, onChange }: ApplicantCardProps) {
  const { t } = useTranslation();
  const canControlCredit = usePermission('control_credit');
  const clientQuery = useClient(clientId);
  const { data: profile } = useCreditProfile(clientId);
  const hasNoLimit = profile?.canBorrow && isZero(profile.creditLimit);
  const [isSettingLimit, setIsSettingLimit] = useState(false);
  const limitAction = { label: t('loans.credit.setLimit'), onPress: () => setIsSettingLimit(true) };
  return (
    <>
      <QueryView query={clientQuery} skeletonRowCount={1}>
        {client => (
          <RowGroup>
            <MenuRow
              leading={<Avatar name={client.fullName} photoPath={client.photoPath} />}
              label={client.fullName}
              description={
                profile?.canBorrow && !hasNoLimit
                  ? t('loans.application.canBorrow', { amount: profile.availableLimit })
                  : undefined
              }
              onPress={onChange}
            />
          </RowGroup>
        )}
      </QueryView>
      {profile && !profile.canBorrow && (
        <Notice tone="danger" message={t('loans.errors.client_cannot_borrow')} />
      )}
      {hasNoLimit && (
        <Notice
          tone="warning"
          message={t('loans.credit.noLimit')}
          action={canControlCredit ? limitAction : undefined}
        />
      )}
      {isSettingLimit && clientQuery.data && (
        <CreditLimitSheet client={clientQuery.data} onClose={() => setIsSettingLimit(false)} />
      )}
    </>
  );
}

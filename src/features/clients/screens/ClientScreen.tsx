import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '@/api/currentUser';
import type { Schemas } from '@/api/types';
import { CreditProfileCard } from '@/features/loans/components/CreditProfileCard';
import { SmsSheet } from '@/features/messaging/components/SmsSheet';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  Button,
  FloatingActions,
  getVisibleData,
  Notice,
  QueryView,
  Screen,
  ScrollBody,
} from '@/ui';
import { useClient } from '../api';
import { ClientMenuSheet } from '../components/ClientMenuSheet';
import { ClientProfileCard } from '../components/ClientProfileCard';
import { ClientStatusSheet } from '../components/ClientStatusSheet';
import { ClientTabs } from '../components/ClientTabs';
import { CreditLimitSheet } from '../components/CreditLimitSheet';

export function ClientScreen({ route }: RouteProps<'Client'>) {
  const { clientId } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canControlCredit = usePermission('control_credit');
  const query = useClient(clientId);
  const client = getVisibleData(query);
  const [sheet, setSheet] = useState<'menu' | 'limit' | 'sms' | null>(null);
  const [newStatus, setNewStatus] = useState<Schemas['ClientStatus'] | null>(null);
  const closeSheet = () => setSheet(null);

  return (
    <Screen
      hasBand
      title={t('clients.client')}
      headerAction={
        client && {
          icon: 'dots-vertical',
          label: t('common.moreActions'),
          onPress: () => setSheet('menu'),
        }
      }
    >
      <ScrollBody>
        <QueryView query={query}>
          {data => (
            <>
              <ClientProfileCard
                client={data}
                onSendSms={data.status === 'blacklisted' ? undefined : () => setSheet('sms')}
              />
              {data.status !== 'active' && (
                <Notice
                  tone={data.status === 'blacklisted' ? 'danger' : 'muted'}
                  title={t(`clients.profile.notices.${data.status}`)}
                  message={t('clients.profile.reason', { reason: data.statusReason })}
                />
              )}
              <CreditProfileCard
                clientId={clientId}
                onAdjustLimit={canControlCredit ? () => setSheet('limit') : undefined}
              />
              <ClientTabs client={data} />
            </>
          )}
        </QueryView>
      </ScrollBody>
      {client?.status === 'active' && (
        <FloatingActions>
          <Button
            icon="plus"
            label={t('clients.profile.newLoan')}
            onPress={() => navigation.navigate('LoanApplication', { clientId })}
          />
        </FloatingActions>
      )}
      {client && sheet === 'menu' && (
        <ClientMenuSheet
          client={client}
          onAdjustLimit={() => setSheet('limit')}
          onChangeStatus={setNewStatus}
          onClose={closeSheet}
        />
      )}
      {client && sheet === 'limit' && <CreditLimitSheet client={client} onClose={closeSheet} />}
      {client && sheet === 'sms' && <SmsSheet client={client} onClose={closeSheet} />}
      {client && newStatus && (
        <ClientStatusSheet client={client} status={newStatus} onClose={() => setNewStatus(null)} />
      )}
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '@/api/currentUser';
import { ClientPickerSheet } from '@/features/clients/components/ClientPickerSheet';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Button, FloatingActions, Screen, SegmentedControl } from '@/ui';
import { SmsBatchList } from '../components/SmsBatchList';
import { SmsLogList } from '../components/SmsLogList';
import { SmsNotConfiguredNotice } from '../components/SmsNotConfiguredNotice';
import { SmsSheet, type SmsRecipient } from '../components/SmsSheet';

export function CommunicationScreen({ route }: RouteProps<'Communication'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canSendBulk = usePermission('send_bulk_sms');
  const canEditTemplates = usePermission('administer');
  const [tab, setTab] = useState<'log' | 'bulk'>('log');
  const [isPickingClient, setIsPickingClient] = useState(route.params?.isComposing ?? false);
  const [recipient, setRecipient] = useState<SmsRecipient | null>(null);
  const templatesAction = {
    icon: 'text-box-edit-outline',
    label: t('messaging.templates.title'),
    onPress: () => navigation.navigate('SmsTemplates'),
  } as const;

  function composeSms(client: SmsRecipient) {
    setIsPickingClient(false);
    setRecipient(client);
  }

  return (
    <Screen
      title={t('messaging.title')}
      headerAction={canEditTemplates ? templatesAction : undefined}
      toolbar={
        <>
          <SmsNotConfiguredNotice />
          {canSendBulk && (
            <SegmentedControl
              value={tab}
              onChange={setTab}
              options={[
                { value: 'log', label: t('messaging.log.title') },
                { value: 'bulk', label: t('messaging.bulk.history') },
              ]}
            />
          )}
        </>
      }
    >
      {tab === 'log' ? <SmsLogList /> : <SmsBatchList />}
      <FloatingActions>
        {canSendBulk && (
          <Button
            variant="secondary"
            icon="account-group-outline"
            label={t('messaging.bulk.title')}
            onPress={() => navigation.navigate('BulkSms')}
          />
        )}
        <Button
          icon="message-plus-outline"
          label={t('messaging.newSms')}
          onPress={() => setIsPickingClient(true)}
        />
      </FloatingActions>
      {isPickingClient && (
        <ClientPickerSheet onPick={composeSms} onClose={() => setIsPickingClient(false)} />
      )}
      {recipient && <SmsSheet client={recipient} onClose={() => setRecipient(null)} />}
    </Screen>
  );
}

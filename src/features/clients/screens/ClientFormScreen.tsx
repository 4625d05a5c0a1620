import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { useUploadAttachment } from '@/features/files/api';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { QueryView, Screen, ScrollBody, showToast } from '@/ui';
import { useClient, useCreateClient, useUpdateClient } from '../api';
import { toClientFormInput, type ClientFormOutput } from '../clientForm';
import { ClientForm } from '../components/ClientForm';

export function ClientFormScreen({ route }: RouteProps<'ClientForm'>) {
  const clientId = route.params?.clientId;
  return clientId ? <EditClientForm clientId={clientId} /> : <NewClientForm />;
}

function NewClientForm() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const uploadAttachment = useUploadAttachment();
  const creation = useCreateClient();
  // Every attempt sends this id, so that one after a lost response creates no second client.
  const [id] = useState(() => generateUuid());

  async function createClient(values: ClientFormOutput) {
    const photoPath = await uploadAttachment(values.photoPath);
    const client = await creation.mutateAsync({ body: { ...values, id, photoPath } });
    showToast(t('clients.form.added', { name: client.fullName }));
    navigation.replace('Client', { clientId: client.id });
  }

  return (
    <ClientForm
      title={t('clients.form.newTitle')}
      defaultValues={toClientFormInput({})}
      onSubmit={createClient}
    />
  );
}

function EditClientForm({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const uploadAttachment = useUploadAttachment();
  const query = useClient(clientId);
  const update = useUpdateClient();
  const title = t('clients.form.editTitle');

  async function updateClient(values: ClientFormOutput) {
    const photoPath = await uploadAttachment(values.photoPath);
    const params = { path: { client_id: clientId } };
    await update.mutateAsync({ params, body: { ...values, photoPath } });
    showToast(t('common.saved'));
    navigation.goBack();
  }

  // The form stays mounted when a later refetch fails, so that typed text is not lost.
  return query.data ? (
    <ClientForm
      isBranchFixed
      title={title}
      defaultValues={toClientFormInput(query.data)}
      onSubmit={updateClient}
    />
  ) : (
    <Screen title={title}>
      <ScrollBody>
        <QueryView query={query}>{() => null}</QueryView>
      </ScrollBody>
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { useUploadAttachment } from '@/features/files/api';
import type { RouteProps } from '@/navigation/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { filterDrafts, useDrafts } from '@/offline/drafts';
import { useSendOrSaveDraft } from '@/offline/useSendOrSaveDraft';
import { QueryScreen, showToast } from '@/ui';
import { useClient, useCreateClient, useUpdateClient } from '../api';
import { toClientFormInput, type ClientFormOutput } from '../clientForm';
import { ClientForm } from '../components/ClientForm';

export function ClientFormScreen({ route }: RouteProps<'ClientForm'>) {
  const clientId = route.params?.clientId;
  return clientId ? (
    <EditClientForm clientId={clientId} />
  ) : (
    <NewClientForm draftId={route.params?.draftId} />
  );
}

function NewClientForm({ draftId }: { draftId?: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const uploadAttachment = useUploadAttachment();
  const creation = useCreateClient();
  const sendOrSaveDraft = useSendOrSaveDraft();
  const draft = filterDrafts(useDrafts(), 'client').find(({ id }) => id === draftId);
  // Every attempt sends this id, so that one after a lost response creates no second client.
  const [id] = useState(() => draftId ?? generateUuid());

  async function createClient({ photoPath: photo, ...values }: ClientFormOutput) {
    const file = typeof photo === 'string' ? undefined : (photo ?? undefined);
    const client = await sendOrSaveDraft(
      { id, type: 'client', title: values.fullName, values, file },
      async () =>
        creation.mutateAsync({ body: { ...values, id, photoPath: await uploadAttachment(photo) } }),
    );
    if (client) {
      showToast(t('clients.form.added', { name: client.fullName }));
      navigation.replace('Client', { clientId: client.id });
    } else {
      showToast(t('sync.draftSaved'));
      navigation.goBack();
    }
  }

  return (
    <ClientForm
      worksOffline
      title={t('clients.form.newTitle')}
      defaultValues={{ ...toClientFormInput(draft?.values ?? {}), photoPath: draft?.file ?? null }}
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

  return (
    <QueryScreen title={title} query={query}>
      {client => (
        <ClientForm
          isBranchFixed
          title={title}
          defaultValues={toClientFormInput(client)}
          onSubmit={updateClient}
        />
      )}
    </QueryScreen>
  );
}

import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { ReasonSheet, showToast } from '@/ui';
import { useSetClientStatus } from '../api';

interface ClientStatusSheetProps {
  client: Schemas['ClientDetail'];
  /** The status to change to. */
  status: Schemas['ClientStatus'];
  onClose: () => void;
}

export function ClientStatusSheet({ client, status, onClose }: ClientStatusSheetProps) {
  const { t } = useTranslation();
  const statusChange = useSetClientStatus();
  const action = t(`clients.status.${status}.action`);

  async function setStatus(reason: string) {
    const params = { path: { client_id: client.id } };
    await statusChange.mutateAsync({ params, body: { status, reason } });
    showToast(t(`clients.status.${status}.done`));
  }

  return (
    <ReasonSheet
      title={action}
      subtitle={client.fullName}
      message={t(`clients.status.${status}.message`)}
      confirmLabel={action}
      isDestructive={status !== 'active'}
      onConfirm={setStatus}
      onClose={onClose}
    />
  );
}

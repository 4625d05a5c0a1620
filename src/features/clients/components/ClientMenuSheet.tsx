import { useTranslation } from 'react-i18next';
import { usePermission } from '@/api/currentUser';
import type { Schemas } from '@/api/types';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { MenuSheet, type MenuItem } from '@/ui';

const statusActions = [
  { status: 'active', icon: 'account-check-outline', tone: 'success' },
  { status: 'closed', icon: 'archive-outline', tone: 'warning' },
  { status: 'blacklisted', icon: 'account-cancel-outline', tone: 'danger' },
] as const;

interface ClientMenuSheetProps {
  client: Schemas['ClientDetail'];
  onAdjustLimit: () => void;
  onChangeStatus: (status: Schemas['ClientStatus']) => void;
  onClose: () => void;
}

export function ClientMenuSheet(props: ClientMenuSheetProps) {
  const { client, onAdjustLimit, onChangeStatus, onClose } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canControlCredit = usePermission('control_credit');
  const isAdministrator = usePermission('administer');

  const editItem: MenuItem = {
    icon: 'pencil-outline',
    label: t('clients.profile.editDetails'),
    onPress: () => navigation.navigate('ClientForm', { clientId: client.id }),
  };
  const historyItem: MenuItem = {
    icon: 'history',
    label: t('clients.history'),
    onPress: () => navigation.navigate('AuditLog', { entityId: client.id }),
  };
  const creditItems: MenuItem[] = [
    { icon: 'tune-variant', label: t('clients.limit.adjust'), onPress: onAdjustLimit },
    ...statusActions
      .filter(({ status }) => status !== client.status)
      .map(({ status, ...appearance }) => ({
        ...appearance,
        label: t(`clients.status.${status}.action`),
        onPress: () => onChangeStatus(status),
      })),
  ];
  const items = [
    editItem,
    ...(isAdministrator ? [historyItem] : []),
    ...(canControlCredit ? creditItems : []),
  ];
  return <MenuSheet title={client.fullName} items={items} onClose={onClose} />;
}

import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { ConfirmationSheet } from '@/ui';
import { useUpdateUser } from '../api';

interface UserActivationSheetProps {
  user: Schemas['UserSummary'];
  onClose: () => void;
}

export function UserActivationSheet({ user, onClose }: UserActivationSheetProps) {
  const { t } = useTranslation();
  const updateUser = useUpdateUser();
  const action = user.active ? 'deactivate' : 'reactivate';
  const { name, email, role, branchId } = user;
  return (
    <ConfirmationSheet
      title={t(`settings.users.${action}.title`, { name })}
      message={t(`settings.users.${action}.message`)}
      confirmLabel={t(`settings.users.${action}.confirm`)}
      isDestructive={user.active}
      onConfirm={() =>
        updateUser.mutateAsync({
          params: { path: { user_id: user.id } },
          body: { name, email, role, branchId, active: !user.active },
        })
      }
      onClose={onClose}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { ConfirmationSheet } from '@/ui';
import { useSignOut } from '../api';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <ConfirmationSheet
      isDestructive
      worksOffline
      title={t('auth.signOut.title')}
      message={t('auth.signOut.message')}
      confirmLabel={t('auth.signOut.confirm')}
      onConfirm={signOut}
      onClose={onClose}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { useDrafts } from '@/offline/drafts';
import { ConfirmationSheet, Notice } from '@/ui';
import { useSignOut } from '../api';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const unsentCount = useDrafts().length;
  return (
    <ConfirmationSheet
      isDestructive
      worksOffline
      title={t('auth.signOut.title')}
      message={t('auth.signOut.message')}
      confirmLabel={t('auth.signOut.confirm')}
      onConfirm={signOut}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          title={t('sync.unsent', { count: unsentCount })}
          message={t('sync.signOutWarning')}
        />
      )}
    </ConfirmationSheet>
  );
}

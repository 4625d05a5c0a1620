import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useDrafts } from '@/offline/drafts';
import { Notice } from '@/ui';

export function UnsentNotice() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const drafts = useDrafts();
  if (drafts.length === 0) {
    return null;
  }
  return (
    <Notice
      tone={drafts.some(draft => draft.rejection) ? 'danger' : 'warning'}
      message={t('sync.unsent', { count: drafts.length })}
      action={{ label: t('common.viewAll'), onPress: () => navigation.navigate('Sync') }}
    />
  );
}

import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { Draft } from '@/offline/drafts';
import { Button, Column } from '@/ui';
import { DraftCard } from './DraftCard';

const MAX_VISIBLE_COUNT = 5;

/** The newest of `drafts`, above the list that they will join. */
export function DraftList({ drafts }: { drafts: Draft[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (drafts.length === 0) {
    return null;
  }
  const newestDrafts = drafts.slice(-MAX_VISIBLE_COUNT).reverse();
  return (
    <Column gap="sm">
      {newestDrafts.map(draft => (
        <DraftCard key={draft.id} draft={draft} />
      ))}
      {drafts.length > MAX_VISIBLE_COUNT && (
        <Button
          variant="plain"
          label={t('sync.viewAll', { count: drafts.length })}
          onPress={() => navigation.navigate('Sync')}
        />
      )}
    </Column>
  );
}

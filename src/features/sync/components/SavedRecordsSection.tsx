import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '@/api/currentUser';
import { formatInstant } from '@/lib/dates';
import { formatCount } from '@/lib/money';
import { downloadRecords, useSavedRecords } from '@/offline/savedRecords';
import { listNamesByRole } from '@/offline/useRecordDownload';
import { Button, Card, KeyValue, Row, Section, showErrorToast } from '@/ui';

const COUNTED_LISTS = ['clients', 'loans', 'employees'] as const;

export function SavedRecordsSection() {
  const { t } = useTranslation();
  const listNames = listNamesByRole[useCurrentUser().role];
  const { savedAt, lists } = useSavedRecords();
  const download = useMutation({ mutationFn: downloadRecords, onError: showErrorToast });
  if (!listNames) {
    return null;
  }
  return (
    <Section title={t('sync.saved.title')}>
      <Card>
        {COUNTED_LISTS.filter(name => listNames.includes(name)).map(name => (
          <KeyValue
            key={name}
            label={t(`sync.saved.${name}`)}
            value={formatCount(lists[name]?.length ?? 0)}
          />
        ))}
        <KeyValue
          label={t('sync.saved.savedAt')}
          value={savedAt ? formatInstant(new Date(savedAt).toISOString()) : t('sync.saved.never')}
        />
        <Row justify="flex-end">
          <Button
            variant="tinted"
            icon="cloud-download-outline"
            label={t('sync.saved.download')}
            isLoading={download.isPending}
            onPress={() => download.mutate(listNames)}
          />
        </Row>
      </Card>
    </Section>
  );
}

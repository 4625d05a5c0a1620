import { useTranslation } from 'react-i18next';
import { describeError } from '@/i18n/describeError';
import { Button, EmptyState, FloatingActions, Notice, Screen, ScrollBody, Skeleton } from '@/ui';
import { useBookCheck } from '../api';
import { BookCheckReport } from '../components/BookCheckReport';

export function BookCheckScreen() {
  const { t } = useTranslation();
  const { data: report, error, isPending, mutate } = useBookCheck();
  return (
    <Screen title={t('finance.check.title')}>
      <ScrollBody isRefreshable={false}>
        {report ? (
          <BookCheckReport report={report} />
        ) : (
          <EmptyState
            icon="shield-check-outline"
            title={t('finance.check.introTitle')}
            message={t('finance.check.intro')}
          />
        )}
        {!!error && <Notice tone="danger" message={describeError(error)} />}
        {isPending && <Skeleton />}
      </ScrollBody>
      <FloatingActions>
        <Button
          icon="play"
          label={t(report ? 'finance.check.runAgain' : 'finance.check.run')}
          isLoading={isPending}
          onPress={() => mutate({})}
        />
      </FloatingActions>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Button, FloatingActions, Notice, Screen, ScrollBody } from '@/ui';
import { useStatementHistory } from '../api';
import { HeldReversalsSection } from '../components/HeldReversalsSection';
import { ImportHistory } from '../components/ImportHistory';

export function ReconciliationScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const historyQuery = useStatementHistory();
  return (
    <Screen title={t('imports.reconciliation.title')}>
      <ScrollBody>
        <Notice message={t('imports.reconciliation.hint')} />
        <HeldReversalsSection />
        <ImportHistory
          title={t('imports.reconciliation.history')}
          query={historyQuery}
          emptyTitle={t('imports.reconciliation.emptyTitle')}
          emptyMessage={t('imports.reconciliation.emptyMessage')}
        />
      </ScrollBody>
      <FloatingActions>
        <Button
          icon="file-compare"
          label={t('imports.statement.title')}
          onPress={() => navigate('StatementImport')}
        />
      </FloatingActions>
    </Screen>
  );
}

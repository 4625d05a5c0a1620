import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationSheet, MenuRow, QueryView, RowGroup, Screen, ScrollBody, Section } from '@/ui';
import { useImportHistory, useImportOverview, useShareAllRecords } from '../api';
import { ImportHistory } from '../components/ImportHistory';
import { MoveInSteps } from '../components/MoveInSteps';

export function ImportsScreen() {
  const { t } = useTranslation();
  const overviewQuery = useImportOverview();
  const historyQuery = useImportHistory();
  const archive = useShareAllRecords();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <Screen title={t('imports.title')}>
      <ScrollBody>
        <QueryView query={overviewQuery} skeletonRowCount={4}>
          {overview => (
            <>
              <Section title={t('imports.moveIn.title')}>
                <MoveInSteps overview={overview} />
              </Section>
              <Section title={t('imports.export.section')}>
                <RowGroup>
                  <MenuRow
                    icon="folder-zip-outline"
                    label={t('imports.export.title')}
                    description={t('imports.export.description')}
                    onPress={() => setIsExporting(true)}
                  />
                </RowGroup>
              </Section>
              <ImportHistory
                title={t('imports.history.title')}
                query={historyQuery}
                emptyTitle={t('imports.history.emptyTitle')}
                emptyMessage={t('imports.history.emptyMessage')}
              />
            </>
          )}
        </QueryView>
      </ScrollBody>
      {isExporting && (
        <ConfirmationSheet
          title={t('imports.export.title')}
          message={t('imports.export.message')}
          confirmLabel={t('imports.export.confirm')}
          onConfirm={() => archive.mutateAsync()}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
}

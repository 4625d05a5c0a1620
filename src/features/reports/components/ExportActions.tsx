import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareFile } from '@/features/files/useShareFile';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { Button, FloatingActions, MenuSheet } from '@/ui';
import type { ExportSource } from '../exportSources';
import { EmailSheet } from './EmailSheet';

export function ExportActions({ source }: { source: ExportSource }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<'menu' | 'email' | null>(null);
  const { shareFile, isDownloading } = useShareFile();

  function viewPdf() {
    navigation.navigate('FileViewer', { title: source.title, file: source.getFile('pdf') });
  }

  return (
    <>
      <FloatingActions>
        <Button
          variant="secondary"
          icon="file-document-outline"
          label={t('reports.export.viewPdf')}
          onPress={viewPdf}
        />
        <Button
          icon="export-variant"
          label={t('reports.export.title')}
          isLoading={isDownloading}
          onPress={() => setSheet('menu')}
        />
      </FloatingActions>
      {sheet === 'menu' && (
        <MenuSheet
          title={t('reports.export.title')}
          subtitle={source.title}
          onClose={() => setSheet(null)}
          items={[
            {
              icon: 'file-document-outline',
              label: t('reports.export.sharePdf'),
              description: t('reports.export.sharePdfHint'),
              onPress: () => shareFile(source.getFile('pdf')),
            },
            {
              icon: 'table-large',
              label: t('reports.export.shareCsv'),
              description: t('reports.export.shareCsvHint'),
              onPress: () => shareFile(source.getFile('csv')),
            },
            {
              icon: 'email-outline',
              label: t('reports.export.email'),
              description: t('reports.export.emailHint'),
              onPress: () => setSheet('email'),
            },
          ]}
        />
      )}
      {sheet === 'email' && <EmailSheet source={source} onClose={() => setSheet(null)} />}
    </>
  );
}

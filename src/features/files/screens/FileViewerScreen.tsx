import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDownloadedFile } from '@/api/transfers';
import type { LocalFile } from '@/device/Device';
import { useDevice } from '@/device/DeviceContext';
import type { RouteProps } from '@/navigation/types';
import { useTheme } from '@/theme';
import { Column, EmptyState, ErrorState, Screen, ScrollBody, showErrorToast } from '@/ui';
import { isImageType } from '../attachment';
import { ZoomableImage } from '../components/ZoomableImage';

export function FileViewerScreen({ route }: RouteProps<'FileViewer'>) {
  const { title, file } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const device = useDevice();
  const download = useDownloadedFile(file);
  const localFile = download.data;
  return (
    <Screen
      title={title}
      headerAction={
        localFile && {
          icon: 'share-variant-outline',
          label: t('common.share'),
          onPress: () => device.shareFile(localFile).catch(showErrorToast),
        }
      }
    >
      {localFile && <FileContent key={localFile.uri} file={localFile} title={title} />}
      {download.isPending && (
        <Column isFlexible justify="center">
          <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
        </Column>
      )}
      {download.isLoadingError && (
        <ScrollBody isRefreshable={false}>
          <ErrorState error={download.error} onRetry={() => download.refetch()} />
        </ScrollBody>
      )}
    </Screen>
  );
}

function FileContent({ file, title }: { file: LocalFile; title: string }) {
  const { t } = useTranslation();
  const { PdfView } = useDevice();
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) {
    return (
      <ScrollBody isRefreshable={false}>
        <EmptyState
          icon="file-alert-outline"
          tone="warning"
          title={t('files.cannotDisplay')}
          message={t('files.cannotDisplayHint')}
        />
      </ScrollBody>
    );
  }
  return isImageType(file.mimeType) ? (
    <ZoomableImage uri={file.uri} label={title} onError={() => setHasFailed(true)} />
  ) : (
    <PdfView file={file} onError={() => setHasFailed(true)} />
  );
}

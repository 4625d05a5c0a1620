import { useTranslation } from 'react-i18next';
import type { LocalFile } from '@/device/Device';
import { Column, ProgressBar, Text } from '@/ui';
import { useUploadProgress } from '../api';

/** Renders nothing unless `file` is being uploaded. */
export function UploadProgress({ file }: { file: LocalFile }) {
  const { t } = useTranslation();
  const ratio = useUploadProgress(file);
  if (ratio === undefined) {
    return null;
  }
  const label = t('files.uploading', { percentage: Math.round(ratio * 100) });
  return (
    <Column gap="xs">
      <ProgressBar ratio={ratio} label={label} />
      <Text isTabular variant="caption" color="muted">
        {label}
      </Text>
    </Column>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LocalFile } from '@/device/Device';
import { spacing } from '@/theme';
import { Card, Column, Row, Text } from '@/ui';
import { formatFileSize } from '../attachment';
import { FileThumbnail } from './FileThumbnail';
import { UploadProgress } from './UploadProgress';

interface AttachmentCardProps {
  /** A picked file, or the path of a stored one. */
  file: LocalFile | string;
  /** A button at the right. */
  accessory?: ReactNode;
}

export function AttachmentCard({ file, accessory }: AttachmentCardProps) {
  const { t } = useTranslation();
  const pickedFile = typeof file === 'string' ? null : file;
  return (
    <Card style={styles.card}>
      <Row>
        <FileThumbnail file={file} size={56} />
        <Column isFlexible>
          <Text weight="semibold" numberOfLines={1} ellipsizeMode="middle">
            {pickedFile?.name ?? t('files.attached')}
          </Text>
          {!!pickedFile?.size && (
            <Text variant="secondary" color="muted">
              {formatFileSize(pickedFile.size)}
            </Text>
          )}
        </Column>
        {accessory}
      </Row>
      {pickedFile && <UploadProgress file={pickedFile} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md } });

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Schemas } from '@/api/types';
import { formatFileSize, toRemoteFile } from '@/features/files/attachment';
import { FileThumbnail } from '@/features/files/components/FileThumbnail';
import { formatRelativeDate, toLocalDate } from '@/lib/dates';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { spacing } from '@/theme';
import { Column, IconButton, Row, Text, Touchable } from '@/ui';

interface DocumentRowProps {
  document: Schemas['DocumentSummary'];
  showsOwner?: boolean;
  onOpenMenu: () => void;
}

export function DocumentRow({ document, showsOwner, onOpenMenu }: DocumentRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name, path, contentType, createdAt, byteCount } = document;
  const file = toRemoteFile(path, name, contentType);
  return (
    <Row gap="xs" style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('FileViewer', { title: name, file })}
        style={styles.content}
      >
        <FileThumbnail file={path} mimeType={contentType} />
        <Column isFlexible>
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          {showsOwner && (
            <Text variant="secondary" numberOfLines={1}>
              {document.ownerName}
            </Text>
          )}
          <Text variant="caption" color="muted">
            {`${formatRelativeDate(toLocalDate(createdAt))} · ${formatFileSize(byteCount)}`}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        variant="plain"
        icon="dots-vertical"
        label={t('documents.actionsFor', { name })}
        onPress={onOpenMenu}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.md + 2 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});

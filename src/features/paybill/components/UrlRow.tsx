import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDevice } from '@/device/DeviceContext';
import { spacing } from '@/theme';
import { Column, IconButton, Row, showErrorToast, Text } from '@/ui';

/** A secret URL for a RowGroup. Only its start is shown; the share sheet gets all of it. */
export function UrlRow({ label, url }: { label: string; url: string }) {
  const { t } = useTranslation();
  const device = useDevice();
  return (
    <Row gap="sm" style={styles.row}>
      <Column isFlexible>
        <Text weight="medium">{label}</Text>
        <Text variant="secondary" color="muted">
          {url.replace(/[0-9a-f]+([0-9a-f]{4})$/, '••••$1')}
        </Text>
      </Column>
      <IconButton
        variant="round"
        icon="share-variant-outline"
        label={t('paybill.shareUrl', { label })}
        onPress={() => device.shareText(url).catch(showErrorToast)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.sm },
});

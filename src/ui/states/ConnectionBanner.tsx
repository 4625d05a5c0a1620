import { useTranslation } from 'react-i18next';
import { useConnectionStatus } from '@/api/connection';
import { refreshQueries } from '@/api/queryClient';
import { formatInstant } from '@/lib/dates';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { Button } from '../controls/Button';
import { Icon } from '../primitives/Icon';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

export function ConnectionBanner({ savedAt }: { savedAt: number | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const status = useConnectionStatus();
  if (status === 'online') {
    return null;
  }
  return (
    <Row role="status" style={styles.banner}>
      <Icon name={status === 'offline' ? 'wifi-off' : 'cloud-off-outline'} color="warning" />
      <Column isFlexible style={styles.text}>
        <Text variant="secondary" weight="semibold">
          {t(`connection.${status}`)}
        </Text>
        {savedAt !== null && (
          <Text variant="caption">
            {t('connection.savedAt', { time: formatInstant(new Date(savedAt).toISOString()) })}
          </Text>
        )}
      </Column>
      {status === 'server_unreachable' && (
        <Button variant="plain" label={t('connection.retry')} onPress={refreshQueries} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ tints }) => ({
  banner: {
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    backgroundColor: tints.warning,
  },
  text: { paddingVertical: spacing.sm },
}));

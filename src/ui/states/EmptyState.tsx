import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isConnectionError } from '@/api/ApiError';
import { describeError } from '@/i18n/describeError';
import { spacing, type Tone } from '@/theme';
import { Button, type ButtonProps } from '../controls/Button';
import { Card } from '../display/Card';
import { IconTile, type IconName } from '../primitives/Icon';
import { Column } from '../primitives/Stack';
import { Text } from '../primitives/Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps) {
  return (
    <Card style={styles.card}>
      <IconTile name={icon} tone={tone} size={56} />
      <Column gap="xs">
        <Text variant="subheading" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button variant="tinted" {...action} />}
    </Card>
  );
}

/** The empty state of a list that a search or filter has narrowed to nothing. */
export function NoMatchesState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="magnify"
      tone="muted"
      title={t('common.noMatches')}
      message={t('common.noMatchesHint')}
    />
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const isDisconnected = isConnectionError(error);
  return (
    <EmptyState
      icon={isDisconnected ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isDisconnected ? 'warning' : 'danger'}
      title={t('common.couldNotLoad')}
      message={describeError(error)}
      action={{ label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxl,
    paddingHorizontal: spacing.xl,
  },
});

import { StyleSheet } from 'react-native';
import { radii, spacing, useTheme } from '@/theme';
import { Icon } from '../primitives/Icon';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

const iconsByTone = {
  info: 'information-outline',
  muted: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof iconsByTone;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, title, tone = 'info', action }: NoticeProps) {
  const { tints } = useTheme();
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      gap="sm"
      style={[styles.notice, { backgroundColor: tints[tone] }]}
    >
      <Icon name={iconsByTone[tone]} size={18} color={tone} />
      <Column isFlexible gap="xs" align="flex-start">
        {!!title && (
          <Text variant="secondary" weight="semibold">
            {title}
          </Text>
        )}
        <Text variant="secondary">{message}</Text>
        {action && (
          <Touchable hitSlop={spacing.lg} onPress={() => action.onPress()}>
            <Text variant="secondary" weight="bold" color={tone}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: spacing.md, borderRadius: radii.field } });

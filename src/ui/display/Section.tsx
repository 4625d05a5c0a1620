import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/theme';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface SectionHeaderProps {
  title: string;
  /** Text at the right, such as a total. */
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  return (
    <Row justify="space-between" style={styles.header}>
      <Text role="heading" variant="sectionLabel" color="muted">
        {title}
      </Text>
      {!!detail && (
        <Text isTabular variant="caption" weight="semibold" color="muted">
          {detail}
        </Text>
      )}
      {action && (
        <Touchable hitSlop={spacing.lg} onPress={() => action.onPress()}>
          <Text variant="secondary" weight="semibold" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

export function Section({ children, ...header }: SectionHeaderProps & { children: ReactNode }) {
  return (
    <Column gap="sm">
      <SectionHeader {...header} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingHorizontal: spacing.xs },
});

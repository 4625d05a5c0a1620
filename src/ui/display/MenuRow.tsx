import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '@/theme';
import { Icon, IconTile, type IconName } from '../primitives/Icon';
import { Column } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { CountBadge } from './Badge';

export interface MenuRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, such as with an avatar. */
  leading?: ReactNode;
  /** Muted text at the right. */
  value?: string;
  /** The number of items that wait for the user. */
  count?: number;
  accessory?: ReactNode;
  onPress?: () => void;
  hidesChevron?: boolean;
}

/** A row of a RowGroup. */
export function MenuRow(props: MenuRowProps) {
  const { label, description, icon, tone, leading, value, count, accessory, onPress } = props;
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} size={36} />)}
      <Column isFlexible>
        <Text weight="medium">{label}</Text>
        {!!description && (
          <Text variant="secondary" color="muted">
            {description}
          </Text>
        )}
      </Column>
      {!!value && (
        <Text isTabular variant="secondary" color="muted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {!!count && <CountBadge count={count} />}
      {accessory}
      {onPress && !props.hidesChevron && <Icon name="chevron-right" color="muted" />}
    </>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
  },
  value: { maxWidth: '50%' },
});

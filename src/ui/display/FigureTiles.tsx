import { StyleSheet } from 'react-native';
import { spacing, type ColorName } from '@/theme';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Card } from './Card';

export interface Figure {
  label: string;
  value: string;
  color?: ColorName;
  caption?: string;
  onPress?: () => void;
}

/** Two to a line. A tile whose value does not fit takes a whole line, so none is ever cut off. */
export function FigureTiles({ figures }: { figures: Figure[] }) {
  return (
    <Row wraps gap="sm" align="stretch">
      {figures.map(({ label, value, color, caption, onPress }) => (
        <Card key={label} onPress={onPress} style={styles.tile}>
          <Text variant="caption" color="muted" style={styles.wrappingText}>
            {label}
          </Text>
          <Text isTabular variant="heading" weight="bold" color={color}>
            {value}
          </Text>
          {!!caption && (
            <Text variant="caption" color="muted" style={styles.wrappingText}>
              {caption}
            </Text>
          )}
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '48%', padding: spacing.md + 2, gap: spacing.xs },
  wrappingText: { maxWidth: 128 },
});

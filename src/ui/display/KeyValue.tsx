import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

interface KeyValueProps {
  label: string;
  value: string;
  color?: ColorName;
  isTotal?: boolean;
}

/** A line of a Card or a sheet. */
export function KeyValue({ label, value, color, isTotal }: KeyValueProps) {
  return (
    <Row align="flex-start" justify="space-between">
      <Text color={isTotal ? 'text' : 'muted'} weight={isTotal ? 'semibold' : 'regular'}>
        {label}
      </Text>
      <Text
        isTabular
        color={color}
        weight={isTotal ? 'bold' : 'medium'}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ value: { flexShrink: 0, maxWidth: '64%' } });

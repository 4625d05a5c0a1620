import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '@/theme';
import { Column, Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

interface StepIndicatorProps {
  labels: string[];
  currentIndex: number;
}

export function StepIndicator({ labels, currentIndex }: StepIndicatorProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('common.step', { current: currentIndex + 1, total: labels.length })}
      gap="sm"
      align="flex-start"
    >
      {labels.map((label, index) => {
        const isReached = index <= currentIndex;
        return (
          <Column key={label} isFlexible gap="sm">
            <View
              style={[styles.bar, { backgroundColor: colors[isReached ? 'primary' : 'border'] }]}
            />
            <Text variant="caption" weight="semibold" color={isReached ? 'primary' : 'muted'}>
              {`${index + 1}. ${label}`}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: radii.pill } });

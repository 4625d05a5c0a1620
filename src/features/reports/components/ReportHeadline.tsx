import { StyleSheet } from 'react-native';
import { Column, HeadlineCard, Row, Text } from '@/ui';

interface ReportHeadlineProps {
  label: string;
  value: string;
  figures: { label: string; value: string }[];
}

/** A report's main figure, over the figures that explain it. */
export function ReportHeadline({ label, value, figures }: ReportHeadlineProps) {
  return (
    <HeadlineCard>
      <Column>
        <Text variant="secondary" weight="medium" color="onPrimary">
          {label}
        </Text>
        <Text isTabular variant={value.length > 15 ? 'largeTitle' : 'display'} color="onPrimary">
          {value}
        </Text>
      </Column>
      <Row wraps align="flex-start">
        {figures.map(figure => (
          <Column key={figure.label} style={styles.figure}>
            <Text variant="caption" color="onPrimary">
              {figure.label}
            </Text>
            <Text isTabular variant="subheading" color="onPrimary">
              {figure.value}
            </Text>
          </Column>
        ))}
      </Row>
    </HeadlineCard>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: '45%' } });

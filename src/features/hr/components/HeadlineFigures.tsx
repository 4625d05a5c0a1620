import { Column, Row, Text } from '@/ui';

/** The smaller figures at the bottom of a HeadlineCard. */
export function HeadlineFigures({ figures }: { figures: { label: string; value: string }[] }) {
  return (
    <Row wraps align="flex-start" justify="space-between">
      {figures.map(({ label, value }) => (
        <Column key={label}>
          <Text variant="caption" color="onPrimary">
            {label}
          </Text>
          <Text isTabular variant="subheading" color="onPrimary">
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

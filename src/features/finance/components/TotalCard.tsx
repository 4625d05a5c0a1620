import { Card, Money, Row, Text } from '@/ui';

/** The total of a whole list. `amount` is undefined until it has loaded. */
export function TotalCard({ label, amount }: { label: string; amount: string | undefined }) {
  return (
    <Card>
      <Row wraps gap="xs" justify="space-between">
        <Text color="muted">{label}</Text>
        {amount === undefined ? (
          <Text variant="title" color="muted">
            –
          </Text>
        ) : (
          <Money amount={amount} variant="title" />
        )}
      </Row>
    </Card>
  );
}

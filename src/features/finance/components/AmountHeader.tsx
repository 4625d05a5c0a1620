import type { Tone } from '@/theme';
import { Column, IconTile, Money, StateBadge, Text, type IconName } from '@/ui';

interface AmountHeaderProps {
  icon: IconName;
  amount: string;
  caption: string;
  tone?: Tone;
  isVoided?: boolean;
}

/** The top of the detail screen of one record. */
export function AmountHeader({ icon, amount, caption, tone, isVoided }: AmountHeaderProps) {
  return (
    <Column gap="sm" align="center">
      <IconTile name={icon} tone={isVoided ? 'muted' : tone} size={56} />
      <Column align="center">
        <Money amount={amount} variant="display" color={isVoided ? 'muted' : 'text'} />
        <Text color="muted" align="center">
          {caption}
        </Text>
      </Column>
      {isVoided && <StateBadge state="voided" />}
    </Column>
  );
}

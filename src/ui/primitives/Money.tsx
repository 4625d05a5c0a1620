import { formatAmount, formatMoney } from '@/lib/money';
import { Text, type TextProps } from './Text';

interface MoneyProps extends Omit<TextProps, 'children'> {
  amount: string;
  /** For columns whose heading names the currency. */
  hidesCurrency?: boolean;
}

export function Money({ amount, hidesCurrency, variant, weight, style, ...props }: MoneyProps) {
  return (
    <Text
      isTabular
      variant={variant}
      weight={weight ?? (variant ? undefined : 'semibold')}
      style={[{ flexShrink: 0 }, style]}
      {...props}
    >
      {hidesCurrency ? formatAmount(amount) : formatMoney(amount)}
    </Text>
  );
}

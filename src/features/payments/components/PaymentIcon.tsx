import type { Schemas } from '@/api/types';
import { getStateTone, IconTile } from '@/ui';
import { iconsBySource } from '../descriptions';

interface PaymentIconProps {
  payment: Pick<Schemas['PaymentDetail'], 'source' | 'matchState'>;
  size?: number;
}

/** The icon tells how the money came, and its color what became of it. */
export function PaymentIcon({ payment, size }: PaymentIconProps) {
  return (
    <IconTile
      name={iconsBySource[payment.source]}
      tone={getStateTone(payment.matchState)}
      size={size}
    />
  );
}

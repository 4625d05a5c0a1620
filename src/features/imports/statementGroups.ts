import type { Schemas } from '@/api/types';
import type { Tone } from '@/theme';
import type { IconName } from '@/ui';

export const groupStyles: Record<Schemas['StatementGroupKind'], { icon: IconName; tone: Tone }> = {
  matched_receipts: { icon: 'link-variant', tone: 'success' },
  unmatched_receipts: { icon: 'link-variant-off', tone: 'warning' },
  reversals: { icon: 'undo-variant', tone: 'danger' },
  held_reversals: { icon: 'pause-circle-outline', tone: 'warning' },
  charges: { icon: 'receipt-text-minus-outline', tone: 'muted' },
  settlements: { icon: 'bank-transfer-in', tone: 'info' },
  not_on_statement: { icon: 'file-question-outline', tone: 'danger' },
  different_amounts: { icon: 'not-equal-variant', tone: 'danger' },
  other_rows: { icon: 'help-circle-outline', tone: 'warning' },
};

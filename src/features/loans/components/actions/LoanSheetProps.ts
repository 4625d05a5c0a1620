import type { Schemas } from '@/api/types';

export interface LoanSheetProps {
  loan: Schemas['LoanDetail'];
  onClose: () => void;
}

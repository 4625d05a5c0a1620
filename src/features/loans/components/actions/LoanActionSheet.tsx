import type { ComponentType } from 'react';
import type { Schemas } from '@/api/types';
import { FollowUpSheet } from '@/features/collections/components/FollowUpSheet';
import { RecordPaymentSheet } from '@/features/payments/components/RecordPaymentSheet';
import { describeLoan } from '../../descriptions';
import { MoveCreditSheet, RefundCreditSheet } from './creditSheets';
import { ApproveSheet, RejectSheet, WriteOffSheet } from './decisionSheets';
import { DisburseSheet } from './DisburseSheet';
import type { LoanSheetProps } from './LoanSheetProps';
import { WaivePenaltySheet } from './WaivePenaltySheet';

type ActionName = Schemas['LoanActionName'];

const sheetsByAction: Record<ActionName, ComponentType<LoanSheetProps>> = {
  approve: ApproveSheet,
  reject: RejectSheet,
  disburse: DisburseSheet,
  record_payment: RecordPaymentSheet,
  add_follow_up: LoanFollowUpSheet,
  waive_penalty: WaivePenaltySheet,
  refund_credit: RefundCreditSheet,
  move_credit: MoveCreditSheet,
  write_off: WriteOffSheet,
};

export function LoanActionSheet({ action, ...props }: LoanSheetProps & { action: ActionName }) {
  const ActionSheet = sheetsByAction[action];
  return <ActionSheet {...props} />;
}

function LoanFollowUpSheet({ loan, onClose }: LoanSheetProps) {
  return <FollowUpSheet loanId={loan.id} subtitle={describeLoan(loan)} onClose={onClose} />;
}

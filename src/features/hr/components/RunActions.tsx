import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { Button, FloatingActions } from '@/ui';
import { useSharePaymentList } from '../api';
import { ApproveRunSheet } from './ApproveRunSheet';
import { PayRunSheet } from './PayRunSheet';

export function RunActions({ run }: { run: Schemas['PayrollRunDetail'] }) {
  const { t } = useTranslation();
  const sharePaymentList = useSharePaymentList();
  const [sheet, setSheet] = useState<'approve' | 'pay' | null>(null);
  return (
    <>
      <FloatingActions>
        {run.state === 'draft' ? (
          <Button
            icon="check"
            label={t('hr.payroll.approve')}
            isDisabled={!run.canApprove}
            onPress={() => setSheet('approve')}
          />
        ) : (
          <Button
            variant="secondary"
            icon="share-variant-outline"
            label={t('hr.payroll.paymentList')}
            isLoading={sharePaymentList.isPending}
            onPress={() => sharePaymentList.mutate(run)}
          />
        )}
        {run.state === 'approved' && (
          <Button label={t('hr.payroll.markPaid')} onPress={() => setSheet('pay')} />
        )}
      </FloatingActions>
      {sheet === 'approve' && <ApproveRunSheet run={run} onClose={() => setSheet(null)} />}
      {sheet === 'pay' && <PayRunSheet run={run} onClose={() => setSheet(null)} />}
    </>
  );
}

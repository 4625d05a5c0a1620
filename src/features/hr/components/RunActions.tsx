import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { useShareFile } from '@/features/files/useShareFile';
import { Button, FloatingActions } from '@/ui';
import { getPaymentListFile } from '../api';
import { ApproveRunSheet } from './ApproveRunSheet';
import { PayRunSheet } from './PayRunSheet';

export function RunActions({ run }: { run: Schemas['PayrollRunDetail'] }) {
  const { t } = useTranslation();
  const { shareFile, isDownloading } = useShareFile();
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
            isLoading={isDownloading}
            onPress={() => shareFile(getPaymentListFile(run))}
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

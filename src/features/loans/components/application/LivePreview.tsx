import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import type { z } from 'zod';
import { isRejection } from '@/api/ApiError';
import type { Schemas } from '@/api/types';
import { describeError } from '@/i18n/describeError';
import { Card, Column, Divider, Money, Notice, QueryView, RowGroup, Section, Text } from '@/ui';
import { useLoanPreview } from '../../api';
import type { ApplicationSchema } from '../../applicationSchema';
import { CostLines } from '../CostLines';
import { PlannedInstallmentRow } from '../InstallmentRow';

const TYPING_PAUSE_MILLISECONDS = 500;

interface LivePreviewProps {
  form: UseFormReturn<z.input<ApplicationSchema>, unknown, z.output<ApplicationSchema>>;
  schema: ApplicationSchema;
  product: Schemas['LoanProductDetail'];
}

/** When typing pauses, validates the amount and term, and shows the loan that they give. */
export function LivePreview({ form, schema, product }: LivePreviewProps) {
  const { t } = useTranslation();
  const { control, trigger } = form;
  const principal = useDebouncedValue(useWatch({ control, name: 'principal' }));
  const termCount = useDebouncedValue(useWatch({ control, name: 'termCount' }));

  useEffect(() => {
    if (principal) {
      void trigger('principal');
    }
    if (termCount) {
      void trigger('termCount');
    }
  }, [principal, termCount, schema, trigger]);

  const { data: terms } = schema.omit({ purpose: true }).safeParse({ principal, termCount });
  return terms ? (
    <Preview input={{ ...terms, productId: product.id }} period={product.period} />
  ) : (
    <Notice tone="muted" message={t('loans.application.previewHint')} />
  );
}

function useDebouncedValue(value: string): string {
  return useDebounce(value, TYPING_PAUSE_MILLISECONDS)[0];
}

interface PreviewProps {
  input: Schemas['LoanPreviewInput'];
  period: Schemas['Period'];
}

function Preview({ input, period }: PreviewProps) {
  const { t } = useTranslation();
  const query = useLoanPreview(input);
  if (isRejection(query.error)) {
    return <Notice tone="warning" message={describeError(query.error)} />;
  }
  return (
    <QueryView query={query} skeletonRowCount={2}>
      {preview => (
        <>
          <Card>
            <Column>
              <Text variant="secondary" color="muted">
                {t(`loans.cost.perPeriod.${period}`)}
              </Text>
              <Money
                variant="largeTitle"
                color="primary"
                amount={preview.installments[0]?.amount ?? preview.totalDue}
              />
            </Column>
            <Divider />
            <CostLines cost={preview} />
          </Card>
          <Section title={t('loans.schedule.title')}>
            <RowGroup>
              {preview.installments.map(installment => (
                <PlannedInstallmentRow key={installment.no} installment={installment} />
              ))}
            </RowGroup>
            <Text variant="caption" color="muted">
              {t('loans.schedule.provisional')}
            </Text>
          </Section>
        </>
      )}
    </QueryView>
  );
}

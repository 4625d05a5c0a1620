/** The three groups of fields of the product form. */
import { Children, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  AmountField,
  ChoiceField,
  Column,
  PercentField,
  Row,
  SectionHeader,
  TextField,
} from '@/ui';
import { productSchema, type ProductFormValues } from '../productSchema';

interface FieldsProps {
  control: Control<ProductFormValues, unknown, z.output<typeof productSchema>>;
}

export function PriceFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  const period = useWatch({ control, name: 'period' });
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('products.form.name')}
        placeholder={t('products.form.nameExample')}
        autoCapitalize="words"
      />
      <ChoiceField
        control={control}
        name="period"
        label={t('products.form.period')}
        options={productSchema.shape.period.options.map(value => ({
          value,
          label: t(`products.form.periods.${value}`),
        }))}
      />
      <ChoiceField
        control={control}
        name="rateType"
        label={t('products.form.rateType')}
        options={productSchema.shape.rateType.options.map(value => ({
          value,
          label: t(`products.form.rateTypes.${value}`),
        }))}
      />
      <FieldPair>
        <PercentField control={control} name="ratePct" label={t(`products.form.rate.${period}`)} />
        <PercentField
          control={control}
          name="feePct"
          label={t('products.labels.fee')}
          hint={t('products.form.feeHint')}
        />
      </FieldPair>
    </>
  );
}

export function LimitFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  const period = useWatch({ control, name: 'period' });
  return (
    <>
      <SectionHeader title={t('products.form.limits')} />
      <FieldPair>
        <AmountField control={control} name="minAmount" label={t('products.form.minAmount')} />
        <AmountField control={control} name="maxAmount" label={t('products.form.maxAmount')} />
      </FieldPair>
      <FieldPair>
        <TextField
          control={control}
          name="minTerm"
          label={t(`products.form.minTerm.${period}`)}
          inputMode="numeric"
        />
        <TextField
          control={control}
          name="maxTerm"
          label={t(`products.form.maxTerm.${period}`)}
          inputMode="numeric"
        />
      </FieldPair>
    </>
  );
}

export function PenaltyFields({ control }: FieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('products.form.latePayment')} />
      <FieldPair>
        <PercentField
          control={control}
          name="penaltyPctPerDay"
          label={t('products.form.penalty')}
          hint={t('products.form.penaltyHint')}
        />
        <TextField
          control={control}
          name="graceDays"
          label={t('products.labels.graceDays')}
          hint={t('products.form.graceHint')}
          inputMode="numeric"
        />
      </FieldPair>
      <PercentField
        isOptional
        control={control}
        name="penaltyCapPct"
        label={t('products.form.cap')}
        hint={t('products.form.capHint')}
      />
    </>
  );
}

function FieldPair({ children }: { children: ReactNode }) {
  return (
    <Row align="flex-start">
      {Children.map(children, field => (
        <Column isFlexible>{field}</Column>
      ))}
    </Row>
  );
}

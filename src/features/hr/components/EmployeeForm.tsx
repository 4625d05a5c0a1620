import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/api/types';
import { useDefaultBranchId } from '@/features/branches/api';
import { BranchField } from '@/features/branches/components/BranchField';
import { getToday } from '@/lib/dates';
import { toAmountInput } from '@/lib/money';
import {
  allowEmpty,
  amountSchema,
  nationalIdSchema,
  nonNegativeAmountSchema,
  phoneSchema,
  requireText,
  selectionSchema,
} from '@/lib/validation';
import {
  AmountField,
  DateField,
  FormScreen,
  NationalIdField,
  PhoneField,
  SectionHeader,
  TextField,
  useZodForm,
} from '@/ui';

const optionalAmountSchema = allowEmpty(nonNegativeAmountSchema).transform(amount => amount ?? '0');

const schema = z.object({
  name: requireText(),
  nationalId: nationalIdSchema,
  phone: phoneSchema,
  role: requireText(),
  branchId: selectionSchema,
  startDate: selectionSchema,
  endDate: allowEmpty(selectionSchema),
  basicPay: amountSchema,
  allowances: optionalAmountSchema,
  deductions: optionalAmountSchema,
});

interface EmployeeFormProps {
  title: string;
  employee?: Schemas['EmployeeDetail'];
  onSubmit: (values: Schemas['EmployeeInput']) => Promise<void>;
}

export function EmployeeForm({ title, employee, onSubmit }: EmployeeFormProps) {
  const { t } = useTranslation();
  const defaultBranchId = useDefaultBranchId();
  const form = useZodForm(schema, {
    name: employee?.name ?? '',
    nationalId: employee?.nationalId ?? '',
    phone: employee?.phone ?? '',
    role: employee?.role ?? '',
    branchId: employee?.branchId ?? defaultBranchId,
    startDate: employee?.startDate ?? getToday(),
    endDate: employee?.endDate ?? '',
    basicPay: toAmountInput(employee?.basicPay ?? ''),
    allowances: toAmountInput(employee?.allowances ?? ''),
    deductions: toAmountInput(employee?.deductions ?? ''),
  });
  const { control } = form;
  return (
    <FormScreen title={title} form={form} onSubmit={onSubmit}>
      <TextField control={control} name="name" label={t('hr.fields.name')} autoCapitalize="words" />
      <NationalIdField control={control} name="nationalId" label={t('hr.fields.nationalId')} />
      <PhoneField control={control} name="phone" label={t('hr.fields.phone')} />
      <SectionHeader title={t('hr.employee.job')} />
      <TextField control={control} name="role" label={t('hr.fields.role')} />
      <BranchField control={control} name="branchId" />
      <DateField
        control={control}
        name="startDate"
        label={t('hr.fields.startDate')}
        hint={t('hr.fields.startDateHint')}
      />
      {employee && (
        <DateField
          isOptional
          control={control}
          name="endDate"
          label={t('hr.fields.endDate')}
          hint={t('hr.fields.endDateHint')}
        />
      )}
      <SectionHeader title={t('hr.employee.monthlyPay')} />
      <AmountField control={control} name="basicPay" label={t('hr.pay.basic_pay')} />
      <AmountField isOptional control={control} name="allowances" label={t('hr.pay.allowances')} />
      <AmountField
        isOptional
        control={control}
        name="deductions"
        label={t('hr.pay.deductions')}
        hint={t('hr.fields.deductionsHint')}
      />
    </FormScreen>
  );
}

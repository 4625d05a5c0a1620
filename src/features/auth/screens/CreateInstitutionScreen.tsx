import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/api/types';
import { emailSchema, requireText } from '@/lib/validation';
import { ChoiceField, EmailField, FormScreen, Text, TextField, useZodForm } from '@/ui';
import { useCreateInstitution } from '../api';
import { NewPasswordField } from '../components/NewPasswordField';
import { newPasswordSchema } from '../validation';

const countries = ['KE', 'UG', 'TZ', 'RW'] as const satisfies Schemas['Country'][];
const currenciesByCountry = { KE: 'KES', UG: 'UGX', TZ: 'TZS', RW: 'RWF' };
const currencyOptions = Object.values(currenciesByCountry).map(code => ({
  value: code,
  label: code,
}));

const schema = z.object({
  name: requireText(),
  country: z.enum(countries),
  currency: z.string(),
  branchName: requireText(),
  adminName: requireText(),
  email: emailSchema,
  password: newPasswordSchema,
});

export function CreateInstitutionScreen() {
  const { t } = useTranslation();
  const createInstitution = useCreateInstitution();
  const form = useZodForm(schema, {
    name: '',
    country: 'KE',
    currency: currenciesByCountry.KE,
    branchName: t('auth.institution.defaultBranchName'),
    adminName: '',
    email: '',
    password: '',
  });
  const { control, setValue } = form;
  const country = useWatch({ control, name: 'country' });
  useEffect(() => setValue('currency', currenciesByCountry[country]), [country, setValue]);

  return (
    <FormScreen
      title={t('auth.institution.title')}
      submitLabel={t('auth.institution.title')}
      form={form}
      onSubmit={body => createInstitution.mutateAsync({ body })}
    >
      <Text role="heading" variant="heading">
        {t('auth.institution.section')}
      </Text>
      <TextField
        control={control}
        name="name"
        label={t('auth.institution.name')}
        autoCapitalize="words"
      />
      <ChoiceField
        control={control}
        name="country"
        label={t('auth.institution.country')}
        options={countries.map(value => ({ value, label: t(`auth.countries.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="currency"
        label={t('auth.institution.currency')}
        hint={t('auth.institution.currencyHint')}
        options={currencyOptions}
      />
      <TextField
        control={control}
        name="branchName"
        label={t('auth.institution.branchName')}
        autoCapitalize="words"
      />
      <Text role="heading" variant="heading">
        {t('auth.institution.adminSection')}
      </Text>
      <TextField
        control={control}
        name="adminName"
        label={t('auth.institution.adminName')}
        hint={t('auth.institution.adminHint')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <EmailField control={control} name="email" label={t('auth.email')} />
      <NewPasswordField control={control} name="password" label={t('auth.password.label')} />
    </FormScreen>
  );
}

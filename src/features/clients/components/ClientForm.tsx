import { useTranslation } from 'react-i18next';
import { useDefaultBranchId } from '@/features/branches/api';
import { BranchField } from '@/features/branches/components/BranchField';
import { getToday } from '@/lib/dates';
import {
  DateField,
  FormScreen,
  NationalIdField,
  PhoneField,
  SectionHeader,
  TextField,
  useZodForm,
} from '@/ui';
import { clientFormSchema, type ClientFormInput, type ClientFormOutput } from '../clientForm';
import { ClientPhotoField } from './ClientPhotoField';

const INITIAL_DATE_OF_BIRTH = '1990-01-01';

interface ClientFormProps {
  title: string;
  defaultValues: ClientFormInput;
  /** True for a saved client. */
  isBranchFixed?: boolean;
  worksOffline?: boolean;
  onSubmit: (values: ClientFormOutput) => Promise<void>;
}

export function ClientForm({ defaultValues, isBranchFixed, ...screen }: ClientFormProps) {
  const { t } = useTranslation();
  const defaultBranchId = useDefaultBranchId();
  const branchId = defaultValues.branchId || defaultBranchId;
  const form = useZodForm(clientFormSchema, { ...defaultValues, branchId });
  const { control } = form;

  return (
    <FormScreen form={form} {...screen}>
      <ClientPhotoField control={control} />
      <TextField
        control={control}
        name="fullName"
        label={t('clients.fields.fullName')}
        placeholder={t('clients.form.fullNameHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <NationalIdField control={control} name="nationalId" label={t('clients.fields.nationalId')} />
      <PhoneField
        control={control}
        name="phone"
        label={t('clients.fields.phone')}
        hint={t('clients.form.phoneHint')}
      />
      {!isBranchFixed && (
        <BranchField control={control} name="branchId" hint={t('clients.form.branchHint')} />
      )}
      <SectionHeader title={t('clients.form.background')} />
      <DateField
        isOptional
        control={control}
        name="dob"
        label={t('clients.fields.dob')}
        max={getToday()}
        initialDate={INITIAL_DATE_OF_BIRTH}
      />
      <TextField
        isOptional
        control={control}
        name="address"
        label={t('clients.fields.address')}
        placeholder={t('clients.form.addressPlaceholder')}
        autoCapitalize="words"
      />
      <TextField
        isOptional
        control={control}
        name="occupation"
        label={t('clients.fields.occupation')}
      />
      <TextField
        isOptional
        control={control}
        name="nextOfKin"
        label={t('clients.fields.nextOfKin')}
        placeholder={t('clients.form.nextOfKinPlaceholder')}
        autoCapitalize="words"
      />
    </FormScreen>
  );
}

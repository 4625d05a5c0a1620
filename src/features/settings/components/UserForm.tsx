import { t as translate } from 'i18next';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Schemas } from '@/api/types';
import { NewPasswordField } from '@/features/auth/components/NewPasswordField';
import { newPasswordSchema } from '@/features/auth/validation';
import { useBranches, useDefaultBranchId } from '@/features/branches/api';
import { allowEmpty, emailSchema, requireText } from '@/lib/validation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { ChoiceField, EmailField, FormScreen, showToast, TextField, useZodForm } from '@/ui';
import { useCreateUser, useUpdateUser } from '../api';
import { roles } from '../roles';

function createSchema({ isNewUser }: { isNewUser: boolean }) {
  return z
    .object({
      name: requireText(),
      email: emailSchema,
      role: z.enum(roles),
      branchId: allowEmpty(z.string()),
      password: isNewUser ? newPasswordSchema : z.string(),
    })
    .refine(({ role, branchId }) => role !== 'officer' || branchId !== null, {
      path: ['branchId'],
      error: () => translate('settings.errors.branch_required'),
    });
}

type UserValues = z.output<ReturnType<typeof createSchema>>;

interface UserFormProps {
  /** Undefined adds a user. */
  user?: Schemas['UserSummary'];
  defaultRole?: Schemas['Role'];
}

export function UserForm({ user, defaultRole = 'officer' }: UserFormProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const createUser = useCreateUser();
  const updateUser = useUpdateUser();
  const { data: branches = [] } = useBranches();
  const onlyBranchId = useDefaultBranchId();
  const defaultBranchId = defaultRole === 'officer' ? onlyBranchId : '';
  const form = useZodForm(createSchema({ isNewUser: !user }), {
    name: user?.name ?? '',
    email: user?.email ?? '',
    role: user?.role ?? defaultRole,
    branchId: user ? (user.branchId ?? '') : defaultBranchId,
    password: '',
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const branchOptions = [
    ...(role === 'manager' ? [{ value: '', label: t('common.allBranches') }] : []),
    ...branches.map(branch => ({ value: branch.id, label: branch.name })),
  ];

  async function saveUser({ password, ...values }: UserValues) {
    if (user) {
      const params = { path: { user_id: user.id } };
      await updateUser.mutateAsync({ params, body: { ...values, active: user.active } });
    } else {
      await createUser.mutateAsync({ body: { ...values, password } });
    }
    showToast(user ? t('common.saved') : t('settings.users.created', { name: values.name }));
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(user ? 'settings.users.edit' : 'settings.users.add')}
      form={form}
      onSubmit={saveUser}
    >
      <TextField
        control={control}
        name="name"
        label={t('settings.users.fullName')}
        autoCapitalize="words"
      />
      <EmailField control={control} name="email" label={t('auth.email')} autoComplete="off" />
      <ChoiceField
        control={control}
        name="role"
        label={t('settings.users.role')}
        hint={t(`settings.roleDescriptions.${role}`)}
        options={roles.map(value => ({ value, label: t(`roles.${value}`) }))}
      />
      {(role === 'officer' || role === 'manager') && (
        <ChoiceField
          control={control}
          name="branchId"
          label={t('common.branch')}
          options={branchOptions}
        />
      )}
      {!user && (
        <NewPasswordField
          control={control}
          name="password"
          label={t('settings.users.firstPassword')}
          hint={t('settings.users.firstPasswordHint')}
          autoComplete="off"
        />
      )}
    </FormScreen>
  );
}

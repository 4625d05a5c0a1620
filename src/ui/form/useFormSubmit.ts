import { useState } from 'react';
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ApiError } from '@/api/ApiError';
import { useConnectionStatus } from '@/api/connection';
import { describeError, translateErrorCode } from '@/i18n/describeError';

export interface FormProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  /** When this rejects, the error appears under its field or above the submit button. */
  onSubmit: (values: Output) => unknown;
  /** For a form that can save a draft, or sends no request. */
  worksOffline?: boolean;
}

export function useFormSubmit<Input extends FieldValues, Output>({
  form,
  onSubmit,
  worksOffline,
}: FormProps<Input, Output>) {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const isBlocked = useConnectionStatus() === 'offline' && !worksOffline;

  function showError(error: unknown) {
    const { fieldErrors = {}, details = {} } = error instanceof ApiError ? error : {};
    const visibleErrors = Object.entries(fieldErrors).filter(([name]) => name in form.getValues());
    for (const [name, code] of visibleErrors) {
      const message = translateErrorCode(code, details);
      form.setError(name as Path<Input>, { message }, { shouldFocus: true });
    }
    if (visibleErrors.length === 0) {
      setErrorMessage(describeError(error));
    }
  }

  const validateAndSubmit = form.handleSubmit(async values => {
    setErrorMessage(null);
    try {
      await onSubmit(values);
    } catch (error) {
      showError(error);
    }
  });

  const blockedNotice = { tone: 'warning', message: t('connection.required') } as const;
  const errorNotice = errorMessage ? ({ tone: 'danger', message: errorMessage } as const) : null;
  return {
    submit: () => void (isSubmitting || validateAndSubmit()),
    notice: isBlocked ? blockedNotice : errorNotice,
    isBlocked,
    isDirty,
    isSubmitting,
  };
}

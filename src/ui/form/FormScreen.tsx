import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { Notice } from '../display/Notice';
import { FloatingActions } from '../layout/FloatingActions';
import { Screen, type ScreenProps } from '../layout/Screen';
import { ScrollBody } from '../layout/ScrollBody';
import { UnsavedChangesGuard } from './DiscardSheet';
import { FieldList } from './FieldList';
import { useFormSubmit, type FormProps } from './useFormSubmit';

interface FormScreenProps<Input extends FieldValues, Output>
  extends FormProps<Input, Output>, ScreenProps {
  submitLabel?: string;
  /** A Button before the submit button. */
  secondaryAction?: ReactNode;
}

/** `onSubmit` navigates away itself, before it resolves. */
export function FormScreen<Input extends FieldValues, Output>(
  props: FormScreenProps<Input, Output>,
) {
  const { form, onSubmit, worksOffline, submitLabel, secondaryAction, toolbar, ...screen } = props;
  const { t } = useTranslation();
  const state = useFormSubmit({ form, onSubmit, worksOffline });
  const notice = state.notice && <Notice {...state.notice} />;
  return (
    <Screen
      {...screen}
      toolbar={
        (toolbar || notice) && (
          <>
            {toolbar}
            {notice}
          </>
        )
      }
    >
      <ScrollBody isRefreshable={false}>
        <FieldList>{screen.children}</FieldList>
      </ScrollBody>
      <FloatingActions>
        {secondaryAction}
        <Button
          label={submitLabel ?? t('common.save')}
          isLoading={state.isSubmitting}
          isDisabled={state.isBlocked}
          onPress={state.submit}
        />
      </FloatingActions>
      <UnsavedChangesGuard hasUnsavedChanges={state.isDirty && !state.isSubmitting} />
    </Screen>
  );
}

import { useState, type ReactNode } from 'react';
import { useWatch, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../controls/Button';
import { Notice } from '../display/Notice';
import { Sheet, type SheetProps } from '../sheets/Sheet';
import { DiscardSheet } from './DiscardSheet';
import { FieldList } from './FieldList';
import { useFormSubmit, type FormProps } from './useFormSubmit';

interface FormSheetProps<Input extends FieldValues, Output>
  extends FormProps<Input, Output>, Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  /** A function, for a label that names the amount being typed. */
  submitLabel?: string | ((values: Input) => string);
  isDestructive?: boolean;
  children: ReactNode;
}

/** `onSubmit` closes the sheet itself, or replaces it with one that shows the result. */
export function FormSheet<Input extends FieldValues, Output>(props: FormSheetProps<Input, Output>) {
  const { form, title, subtitle, onClose, submitLabel, isDestructive, children } = props;
  const { t } = useTranslation();
  const { submit, notice, isBlocked, isDirty, isSubmitting } = useFormSubmit(props);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose() {
    if (isSubmitting) {
      return;
    }
    if (isDirty) {
      setIsConfirmingDiscard(true);
    } else {
      onClose();
    }
  }

  return (
    <>
      <Sheet
        title={title}
        subtitle={subtitle}
        onClose={requestClose}
        isDraggable={!isDirty && !isSubmitting}
        actions={
          <SubmitButton
            control={form.control}
            variant={isDestructive ? 'danger' : 'primary'}
            label={submitLabel ?? t('common.save')}
            isLoading={isSubmitting}
            isDisabled={isBlocked}
            onPress={submit}
          />
        }
      >
        <FieldList>{children}</FieldList>
        {notice && <Notice {...notice} />}
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </>
  );
}

interface SubmitButtonProps<Input extends FieldValues, Output> extends Omit<ButtonProps, 'label'> {
  control: Control<Input, unknown, Output>;
  label: string | ((values: Input) => string);
}

/** Watches the form's values itself, so that typing renders only the button. */
function SubmitButton<Input extends FieldValues, Output>(props: SubmitButtonProps<Input, Output>) {
  const { control, label, ...button } = props;
  const values = useWatch({ control, compute: (input: Input) => input });
  return <Button {...button} label={typeof label === 'string' ? label : label(values)} />;
}

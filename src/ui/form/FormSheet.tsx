import { useState, type ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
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
  const label = useWatch({
    control: form.control,
    compute: (values: Input) =>
      typeof submitLabel === 'function' ? submitLabel(values) : undefined,
  });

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
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={typeof submitLabel === 'string' ? submitLabel : (label ?? t('common.save'))}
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

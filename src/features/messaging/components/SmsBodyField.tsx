import { useRef, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import { Chip, ChipBar, Column, TextField, type ControlledProps } from '@/ui';
import { PLACEHOLDERS, smsBodySchema } from '../smsBody';

const PREVIEW_DELAY_MILLISECONDS = 300;

interface SmsBodyFieldProps<Input extends FieldValues, Output> extends Pick<
  ControlledProps<Input, Output>,
  'control' | 'name'
> {
  renderPreview: (body: string) => ReactNode;
}

/** The text of an SMS, with chips that insert placeholders at the cursor, and its preview. */
export function SmsBodyField<Input extends FieldValues, Output>(
  props: SmsBodyFieldProps<Input, Output>,
) {
  const { control, name, renderPreview } = props;
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const body: string = field.value;
  const [settledBody] = useDebounce(body, PREVIEW_DELAY_MILLISECONDS);
  // A position applies only to the text in which it was reported; a template replaces that text.
  const cursor = useRef({ body, end: body.length });

  function insertPlaceholder(placeholder: string) {
    const index = cursor.current.body === body ? cursor.current.end : body.length;
    const head = `${body.slice(0, index)}{${placeholder}}`;
    const newBody = head + body.slice(index);
    cursor.current = { body: newBody, end: head.length };
    field.onChange(newBody);
  }

  const canPreview = !fieldState.invalid && smsBodySchema.safeParse(settledBody).success;
  return (
    <Column gap="xs">
      <TextField
        multiline
        control={control}
        name={name}
        label={t('messaging.message')}
        onSelectionChange={event => {
          cursor.current = { body, end: event.nativeEvent.selection.end };
        }}
      />
      <ChipBar>
        {PLACEHOLDERS.map(placeholder => (
          <Chip
            key={placeholder}
            icon="plus"
            label={t(`messaging.placeholders.${placeholder}`)}
            onPress={() => insertPlaceholder(placeholder)}
          />
        ))}
      </ChipBar>
      {canPreview && renderPreview(settledBody)}
    </Column>
  );
}

import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../primitives/Text';

export interface FieldLabelProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
}

/** The props that bind a field to one value of a form. */
export interface ControlledProps<Input extends FieldValues, Output> extends FieldLabelProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

interface FieldProps extends FieldLabelProps {
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, isOptional, error, children }: FieldProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Text variant="secondary" weight="semibold">
        {label}
        {isOptional && (
          <Text variant="secondary" color="muted">{` (${t('common.optional')})`}</Text>
        )}
      </Text>
      {children}
      {!!error && (
        <Text role="alert" variant="secondary" color="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

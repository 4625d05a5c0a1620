/** TextField with the keyboard and formatting of one kind of value. */
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatWithMask, type Mask } from 'react-native-mask-input';
import { getCurrency, groupThousands } from '@/lib/money';
import { formatPhone } from '@/lib/phone';
import { fonts } from '@/theme';
import { IconButton } from '../controls/IconButton';
import { TextField, type TextFieldProps } from './TextField';

const DIGIT = /\d/;
const PHONE_MASK: Mask = [...'#### ### ###'].map(symbol => (symbol === '#' ? DIGIT : symbol));
const NATIONAL_ID_MASK: Mask = Array(14).fill(/[A-Za-z0-9]/);

/** Keeps a leading plus, for numbers outside Kenya. */
function parsePhoneText(text: string): string {
  const compactText = formatPhone(text.replace(/[^\d+]/g, ''));
  if (/^(\+|254)/.test(compactText)) {
    return compactText;
  }
  return formatWithMask({ text: compactText.replace(/^(?=[17])/, '0'), mask: PHONE_MASK }).masked;
}

function parseAmountText(text: string): string {
  return text.replace(/[^\d.]/g, '');
}

/** Its value is a decimal string without separators. */
export function AmountField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
) {
  return (
    <TextField
      prefix={getCurrency()}
      inputMode="decimal"
      placeholder="0"
      formatValue={amount => amount.replace(/^\d+/, groupThousands)}
      parseText={parseAmountText}
      style={{ fontFamily: fonts.semibold }}
      {...props}
    />
  );
}

export function PercentField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
) {
  return (
    <TextField
      suffix="%"
      inputMode="decimal"
      parseText={text => text.replace(',', '.')}
      {...props}
    />
  );
}

export function PhoneField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
) {
  return (
    <TextField
      inputMode="tel"
      placeholder="0712 345 678"
      formatValue={formatPhone}
      parseText={parsePhoneText}
      {...props}
    />
  );
}

export function NationalIdField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
) {
  return (
    <TextField
      autoCapitalize="characters"
      autoCorrect={false}
      parseText={text => formatWithMask({ text, mask: NATIONAL_ID_MASK }).masked}
      {...props}
    />
  );
}

export function EmailField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
) {
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Input extends FieldValues, Output>(
  props: TextFieldProps<Input, Output>,
) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          variant="plain"
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

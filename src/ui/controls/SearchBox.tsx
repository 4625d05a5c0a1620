import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchBoxProps {
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchBox({ placeholder, value, onChange, autoFocus }: SearchBoxProps) {
  const { t } = useTranslation();
  return (
    <TextInput
      role="searchbox"
      aria-label={placeholder}
      icon="magnify"
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={100}
      returnKeyType="search"
      accessory={
        !!value && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

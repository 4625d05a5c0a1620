import { Switch } from 'react-native';
import { useTheme } from '@/theme';
import { MenuRow, type MenuRowProps } from '../display/MenuRow';

export interface SwitchRowProps extends Pick<MenuRowProps, 'label' | 'description' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** A row of a RowGroup. */
export function SwitchRow({ value, onChange, isDisabled, ...row }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <MenuRow
      {...row}
      accessory={
        <Switch
          aria-label={row.label}
          value={value}
          disabled={isDisabled}
          onValueChange={onChange}
          trackColor={{ false: colors.muted, true: colors.primary }}
          thumbColor={colors.onToast}
        />
      }
    />
  );
}

import type { SelectorProps } from '../controls/Option';
import { RowGroup } from '../display/Card';
import { MenuRow } from '../display/MenuRow';
import { Icon } from '../primitives/Icon';
import { Sheet } from './Sheet';

interface PickerSheetProps<Value> extends SelectorProps<Value> {
  title: string;
  onClose: () => void;
}

export function PickerSheet<Value>(props: PickerSheetProps<Value>) {
  const { title, options, value, onChange, onClose } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {options.map(option => (
          <MenuRow
            key={String(option.value)}
            label={option.label}
            description={option.description}
            hidesChevron
            accessory={option.value === value && <Icon name="check" color="primary" />}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

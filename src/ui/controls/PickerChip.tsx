import { useState } from 'react';
import type { IconName } from '../primitives/Icon';
import { PickerSheet } from '../sheets/PickerSheet';
import { Chip } from './Chip';
import type { SelectorProps } from './Option';

interface PickerChipProps<Value> extends SelectorProps<Value> {
  title: string;
  icon?: IconName;
}

/** A filter with too many options for one chip each. */
export function PickerChip<Value>({ icon, ...picker }: PickerChipProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = picker.options.find(option => option.value === picker.value);
  return (
    <>
      <Chip
        opensPicker
        icon={icon}
        label={selectedOption?.label ?? picker.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PickerSheet {...picker} onClose={() => setIsOpen(false)} />}
    </>
  );
}

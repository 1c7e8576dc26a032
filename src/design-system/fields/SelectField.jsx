import { useState } from 'react';
import { OptionSheet } from '../sheets/OptionSheet';
import { PickerField } from './PickerField';

/** A PickerField with an OptionSheet. `sheetProps` holds further OptionSheet props. */
export function SelectField({ label, options, value, onChange, searchable, sheetProps, ...props }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <PickerField
        label={label}
        valueLabel={selectedOption?.label}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        searchable={searchable}
        {...sheetProps}
      />
    </>
  );
}

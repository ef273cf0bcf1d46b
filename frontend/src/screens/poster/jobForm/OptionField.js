import { useState } from 'react';
import { BottomSheet, OptionList, SelectField } from '../../../components/ui';

/** A SelectField that opens its `options`, as for OptionList, in a sheet. Other props go to the SelectField. */
export function OptionField({ label, description, options, value, onChange, ...fieldProps }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectOption(optionValue) {
    onChange(optionValue);
    setIsSheetOpen(false);
  }

  return (
    <>
      <SelectField
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
        {...fieldProps}
      />
      {isSheetOpen && (
        <BottomSheet title={label} subtitle={description} onClose={() => setIsSheetOpen(false)}>
          <OptionList label={label} options={options} value={value} onChange={selectOption} />
        </BottomSheet>
      )}
    </>
  );
}

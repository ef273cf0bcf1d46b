import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../ui';
import { PlacePicker } from './PlacePicker';

/** A SelectField that opens a PlacePicker with `pickerProps`. */
export function PlaceField({ pickerProps, onSelect, ...fieldProps }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectPlace(place) {
    onSelect(place);
    setIsPickerOpen(false);
  }

  return (
    <>
      <SelectField
        placeholder={t('place.searchLabel')}
        icon="chevron-forward"
        onPress={() => setIsPickerOpen(true)}
        {...fieldProps}
      />
      {isPickerOpen && <PlacePicker {...pickerProps} onSelect={selectPlace} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}

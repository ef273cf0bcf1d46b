import { useController } from 'react-hook-form';
import { translateFieldError } from '../../i18n/errorMessages';
import { TextField } from '../ui';

/** A TextField for the field `name` of `form`. The return key moves to `nextField`, or else calls `onSubmit`. */
export function FormTextField({ form, name, nextField, onSubmit, ...textFieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name });
  const returnKeyProps = nextField
    ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(nextField) }
    : { enterKeyHint: 'done', submitBehavior: 'blurAndSubmit', onSubmitEditing: () => onSubmit?.() };

  return (
    <TextField
      ref={ref}
      value={value}
      error={translateFieldError(fieldState.error?.message)}
      onChangeText={onChange}
      onBlur={onBlur}
      {...returnKeyProps}
      {...textFieldProps}
    />
  );
}

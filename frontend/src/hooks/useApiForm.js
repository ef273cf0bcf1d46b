import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { showErrorToast } from '../services/toasts';

/**
 * A form that is validated with a domain `schema` and sent with `sendValues`. Input is kept after any failure.
 *
 * The backend's field errors appear inline, as do the error codes that `fieldsByErrorCode` maps to a field.
 * `onError` receives the other errors, and shows a toast by default.
 */
export function useApiForm({
  schema,
  defaultValues,
  sendValues,
  onSuccess,
  onError = showErrorToast,
  fieldsByErrorCode = {},
}) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  // `mutation.isPending` changes only with the next render, which the second tap of a double tap can precede.
  const isSendingRef = useRef(false);

  function showError(error) {
    const fieldErrors = error.fieldErrors ?? { [fieldsByErrorCode[error.code]]: error.code };
    const formErrors = Object.entries(fieldErrors).filter(([field]) => field in defaultValues);
    formErrors.forEach(([field, code]) => form.setError(field, { message: code }, { shouldFocus: true }));
    if (formErrors.length === 0) {
      onError(error);
    }
  }

  const mutation = useMutation({
    mutationFn: (values) => sendValues(values),
    onSuccess,
    onError: showError,
    onSettled: () => {
      isSendingRef.current = false;
    },
  });

  function startSending(values) {
    if (!isSendingRef.current) {
      isSendingRef.current = true;
      mutation.mutate(values);
    }
  }

  function submitForm() {
    return form.handleSubmit(startSending)();
  }

  return { form, mutation, submitForm };
}

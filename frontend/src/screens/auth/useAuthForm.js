import { useState } from 'react';
import { Banner } from '../../components/ui';
import { useApiForm } from '../../hooks/useApiForm';
import { translateErrorCode } from '../../i18n/errorMessages';

/** Like useApiForm, but a failure stays in the form as `errorBanner` until the next submission. */
export function useAuthForm(formOptions) {
  const [formError, setFormError] = useState(null);
  const apiForm = useApiForm({ ...formOptions, onError: setFormError });
  const isCurrentError = formError !== null && formError === apiForm.mutation.error;
  const errorBanner = isCurrentError && (
    <Banner tone="danger" icon="alert-circle" message={translateErrorCode(formError.code)} />
  );
  return { ...apiForm, errorBanner };
}

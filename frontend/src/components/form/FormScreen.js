import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NavigationHeader, ScrollScreen } from '../ui';
import { DiscardChangesGuard } from './DiscardChangesGuard';
import { SubmitButton } from './SubmitButton';

/** A screen for the result of useApiForm. It asks before discarding changes, and closes after saving. */
export function FormScreen({ apiForm: { form, mutation, submitForm }, title, submitLabel, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });

  // Runs after the render that lifts the guard.
  useEffect(() => {
    if (mutation.isSuccess) {
      navigation.goBack();
    }
  }, [mutation.isSuccess, navigation]);

  return (
    <ScrollScreen
      header={<NavigationHeader title={title} />}
      footer={<SubmitButton label={submitLabel ?? t('common.save')} isBusy={mutation.isPending} onPress={submitForm} />}
    >
      {children}
      <DiscardChangesGuard hasChanges={isDirty && !mutation.isSuccess} />
    </ScrollScreen>
  );
}

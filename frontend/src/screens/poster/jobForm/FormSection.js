import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Column } from '../../../components/ui';
import { translateFieldError } from '../../../i18n/errorMessages';
import { SPACING } from '../../../theme';

const ScrollToSectionContext = createContext(null);

/** A direct child of the ScrollView at `scrollRef`. It scrolls into view when a useSectionField in it is invalid. */
export function FormSection({ scrollRef, children }) {
  const offsetY = useRef(0);

  function storeOffset({ nativeEvent }) {
    offsetY.current = nativeEvent.layout.y;
  }

  function scrollToSection() {
    Keyboard.dismiss();
    scrollRef.current.scrollTo({ y: offsetY.current - SPACING.sm });
  }

  return (
    <Column gap="md" onLayout={storeOffset}>
      <ScrollToSectionContext value={scrollToSection}>{children}</ScrollToSectionContext>
    </Column>
  );
}

/**
 * Returns `{ value, onChange, error }` for a control that is not a text input.
 * react-hook-form focuses the first invalid field, which for such a control means scrolling to its section.
 */
export function useSectionField(form, name) {
  const { t } = useTranslation();
  const scrollToSection = useContext(ScrollToSectionContext);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  useImperativeHandle(ref, () => ({ focus: () => scrollToSection?.() }));

  const code = fieldState.error?.message;
  return { value, onChange, error: code && t(`jobForm.errors.${code}`, { defaultValue: translateFieldError(code) }) };
}

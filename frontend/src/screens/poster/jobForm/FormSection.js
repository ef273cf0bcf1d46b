import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Column } from '../../../components/ui';
import { translateFieldError } from '../../../i18n/errorMessages';
import { SPACING } from '../../../theme';

const ScrollToSectionContext = createContext(null);

/** Returns a ref with a view's vertical offset in its parent, and the `onLayout` handler that updates it. */
function useLayoutOffset() {
  const offsetY = useRef(0);

  function storeOffset({ nativeEvent }) {
    offsetY.current = nativeEvent.layout.y;
  }

  return [offsetY, storeOffset];
}

/** A direct child of the ScrollView at `scrollRef`. It scrolls into view when a useSectionField in it is invalid. */
export function FormSection({ scrollRef, children }) {
  const [offsetY, storeOffset] = useLayoutOffset();

  function scrollToSection(fieldOffsetY) {
    Keyboard.dismiss();
    scrollRef.current.scrollTo({ y: offsetY.current + fieldOffsetY - SPACING.sm });
  }

  return (
    <Column gap="md" onLayout={storeOffset}>
      <ScrollToSectionContext value={scrollToSection}>{children}</ScrollToSectionContext>
    </Column>
  );
}

/**
 * Returns `{ value, error, onChange, onLayout }`. react-hook-form focuses the first invalid field, which for this one
 * means scrolling to the top of its section, or to the view that has `onLayout`.
 */
export function useSectionField(form, name) {
  const { t } = useTranslation();
  const scrollToSection = useContext(ScrollToSectionContext);
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: form.control, name });
  const [offsetY, onLayout] = useLayoutOffset();
  useImperativeHandle(ref, () => ({ focus: () => scrollToSection?.(offsetY.current) }));

  const code = fieldState.error?.message;
  const error = code && t(`jobForm.errors.${code}`, { defaultValue: translateFieldError(code) });
  return { value, error, onChange, onLayout };
}

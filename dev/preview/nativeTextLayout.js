import { createStore } from '@kerbline/frontend/src/services/createStore';
import { useSyncExternalStore } from 'react';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const fontScaleStore = createStore(1);

function getScaledFontStyle({ style, allowFontScaling = true, maxFontSizeMultiplier = Infinity }, fontScale) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
  return { fontSize: fontSize && fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier };
}

/** On a phone, text wraps at its parent's width and does not shrink for a sibling. CSS does the opposite. */
function getYogaDefaults({ style }) {
  return { flexShrink: 0, minWidth: 0, maxWidth: StyleSheet.flatten(style)?.width ?? '100%' };
}

function patchTextComponent(component) {
  const renderComponent = component.render;
  component.render = function PhoneText(props, ref) {
    const fontScale = useSyncExternalStore(fontScaleStore.subscribe, fontScaleStore.getValue);
    const style = [getYogaDefaults(props), props.style, getScaledFontStyle(props, fontScale)];
    return renderComponent({ ...props, style }, ref);
  };
}

/**
 * Makes react-native-web lay out and scale text as a phone does, so that the preview shows the same overflows.
 * Returns the function that sets the system's font scale.
 */
export function installNativeTextLayout() {
  [Text, TextInput].forEach(patchTextComponent);
  // This listener runs before those of the app, which receive the same object.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = fontScaleStore.getValue();
  });
  // The first read measures the window again, and would discard a font scale that was set before it.
  Dimensions.get('window');

  return function setFontScale(fontScale) {
    fontScaleStore.setValue(fontScale);
    window.visualViewport.dispatchEvent(new Event('resize'));
  };
}

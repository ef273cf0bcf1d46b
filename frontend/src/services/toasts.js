import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { translateErrorCode } from '../i18n/errorMessages';

const ERROR_VISIBILITY_MS = 6000;

// A sheet that closes with the same action must unmount first, or its ToastHost would take the toast with it.
const SHOW_DELAY_MS = 50;

function showToast(options) {
  AccessibilityInfo.announceForAccessibility(options.text1);
  setTimeout(() => Toast.show(options), SHOW_DELAY_MS);
}

export function showSuccessToast(title, message) {
  showToast({ type: 'success', text1: title, text2: message });
}

/** Shows the user's text for `error.code`, with an optional second line. */
export function showErrorToast(error, message) {
  showToast({
    type: 'error',
    text1: translateErrorCode(error.code),
    text2: message,
    visibilityTime: ERROR_VISIBILITY_MS,
  });
}

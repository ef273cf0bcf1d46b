import { setStringAsync } from 'expo-clipboard';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';

// Haptics and keep-awake reject on hardware or in activity states that lack them, which the user need not hear about.
function ignoreError() {}

/** Opens the platform's own navigation app, or another one if that is not installed. */
function openNavigation({ lat, lng }) {
  const [preferredUrl, fallbackUrl] =
    Platform.OS === 'ios'
      ? [`maps://?daddr=${lat},${lng}&dirflg=d`, `comgooglemaps://?daddr=${lat},${lng}&directionsmode=driving`]
      : [`google.navigation:q=${lat},${lng}&mode=d`, `geo:${lat},${lng}?q=${lat},${lng}`];
  return openURL(preferredUrl).catch(() => openURL(fallbackUrl));
}

export const system = {
  openSettings: () => openSettings(),
  /** Rejects if no app handles `url`. */
  openUrl: (url) => openURL(url),
  openNavigation,
  shareText: (text) => Share.share({ message: text }),
  copyText: (text) => setStringAsync(text),

  playHapticFeedback() {
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreError);
  },

  /** Returns the function that lets the screen sleep again. */
  keepScreenAwake() {
    activateKeepAwakeAsync().catch(ignoreError);
    return () => {
      deactivateKeepAwake().catch(ignoreError);
    };
  },
};

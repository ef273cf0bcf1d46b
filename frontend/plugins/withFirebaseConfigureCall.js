const { withAppDelegate } = require('expo/config-plugins');

const CONFIGURE_CALL = 'FirebaseApp.configure()';
const ANCHOR_LINE = 'let delegate = ReactNativeDelegate()';

/** Firebase 26.4.0's own plugin looks for a line that the AppDelegate of Expo SDK 58 no longer has, and skips the call. */
function withFirebaseConfigureCall(appConfig) {
  return withAppDelegate(appConfig, (config) => {
    const { contents } = config.modResults;
    if (!contents.includes(ANCHOR_LINE)) {
      throw new Error(`Cannot insert ${CONFIGURE_CALL}: AppDelegate.swift has no line "${ANCHOR_LINE}"`);
    }
    if (!contents.includes(CONFIGURE_CALL)) {
      config.modResults.contents = contents.replace(ANCHOR_LINE, `${CONFIGURE_CALL}\n    ${ANCHOR_LINE}`);
    }
    return config;
  });
}

module.exports = { withFirebaseConfigureCall };

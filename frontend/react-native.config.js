const { findFirebaseFiles } = require('./plugins/firebaseFiles');

const UNLINKED = { platforms: { android: null, ios: null } };

// Firebase's native code fails without its configuration files, so a build without them does not link it.
module.exports = {
  dependencies: findFirebaseFiles()
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};

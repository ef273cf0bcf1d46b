import { TurboModuleRegistry } from 'react-native';

const SILENT_REPORTER = { recordError() {} };

/** Returns a reporter for Crashlytics, or a silent one in a build without a working Firebase. */
export function createCrashReporter() {
  // Importing the package without its native module is a fatal error under Metro, which try/catch cannot intercept.
  if (!TurboModuleRegistry.get('NativeRNFBTurboApp')) {
    return SILENT_REPORTER;
  }
  const { getCrashlytics, recordError } = require('@react-native-firebase/crashlytics');
  try {
    // Creating the instance also installs the handlers for uncaught errors and unhandled rejections.
    const crashlytics = getCrashlytics();
    return { recordError: (error) => recordError(crashlytics, error) };
  } catch {
    return SILENT_REPORTER;
  }
}

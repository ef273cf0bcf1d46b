// docs/phone-builds.md lists the environment variables that this file reads.
const path = require('node:path');
const { findFirebaseFiles } = require('./plugins/firebaseFiles');
const { withFirebaseConfigureCall } = require('./plugins/withFirebaseConfigureCall');
const { withNotificationIcon } = require('./plugins/withNotificationIcon');
const { version } = require('./package.json');

const APP_IDENTIFIER = 'com.kerbline.app';
// The middle of the brand gradient, which the launch screen continues.
const SPLASH_COLOR = '#284BCA';

const CAMERA_USAGE = 'Kerbline uses the camera for the evidence photos of your jobs.';
const LOCATION_USAGE =
  'Kerbline uses your location to find nearby jobs, to prove each stage, and to show the agency where you are during a job.';

const TURKISH_USAGE_TEXTS = {
  NSCameraUsageDescription: 'Kerbline, işlerinizin kanıt fotoğrafları için kamerayı kullanır.',
  NSLocationWhenInUseUsageDescription:
    'Kerbline, yakındaki işleri bulmak, her aşamayı kanıtlamak ve iş sırasında acenteye yerinizi göstermek için konumunuzu kullanır.',
};

// Expo's template and some libraries declare these, and the app uses none of them.
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

// Google's map needs static frameworks on iOS. Stripe and Firebase support those only as pods, not as Swift packages.
function buildLinkingPlugins(hasFirebase) {
  const notifeeDirectory = path.dirname(require.resolve('@notifee/react-native/package.json'));
  const buildProperties = {
    android: { extraMavenRepos: [path.join(notifeeDirectory, 'android/libs')] },
    ios: { useFrameworks: 'static', forceStaticLinking: hasFirebase ? ['RNFBApp', 'RNFBCrashlytics'] : [] },
  };
  const firebasePlugins = [
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    withFirebaseConfigureCall,
  ];
  return [
    ['expo-build-properties', buildProperties],
    ['@stripe/stripe-react-native', { disableSPM: true }],
    ...(hasFirebase ? firebasePlugins : []),
  ];
}

function buildPermissionPlugins(notificationIcon) {
  const cameraOptions = {
    cameraPermission: CAMERA_USAGE,
    microphonePermission: false,
    recordAudioAndroid: false,
    barcodeScannerEnabled: false,
  };
  // The location task starts in the foreground, so the app never needs the "always" permission.
  const locationOptions = {
    locationWhenInUsePermission: LOCATION_USAGE,
    locationAlwaysAndWhenInUsePermission: false,
    locationAlwaysPermission: false,
    locationFullAccuracyPermission: false,
    motionUsagePermission: false,
    isIosBackgroundLocationEnabled: true,
    isAndroidForegroundServiceEnabled: true,
    androidForegroundServiceIcon: notificationIcon,
  };
  return [
    ['expo-camera', cameraOptions],
    ['expo-location', locationOptions],
    ['expo-secure-store', { faceIDPermission: false }],
  ];
}

/** Fails the build of a release bundle that would stop at launch. Expo sets NODE_ENV when it bundles. */
function checkReleaseApiUrl() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(`A release build needs an https:// EXPO_PUBLIC_API_URL, but it is ${JSON.stringify(apiUrl)}`);
  }
}

module.exports = function buildAppConfig({ projectRoot }) {
  checkReleaseApiUrl();
  // dev/phone uses this configuration from another project root.
  const getAssetPath = (fileName) => `./${path.relative(projectRoot, path.join(__dirname, 'assets', fileName))}`;
  const notificationIcon = getAssetPath('notification-icon.png');
  const firebaseFiles = findFirebaseFiles();
  const mapKeys = { android: process.env.GOOGLE_MAPS_ANDROID_KEY, ios: process.env.GOOGLE_MAPS_IOS_KEY };
  const buildNumber = process.env.BUILD_NUMBER ?? '1';

  return {
    name: 'Kerbline',
    slug: 'kerbline',
    scheme: 'kerbline',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    locales: { tr: { ios: TURKISH_USAGE_TEXTS } },
    ios: {
      bundleIdentifier: APP_IDENTIFIER,
      buildNumber,
      googleServicesFile: firebaseFiles?.ios,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_IDENTIFIER,
      versionCode: Number(buildNumber),
      googleServicesFile: firebaseFiles?.android,
      allowBackup: false,
      permissions: ['android.permission.POST_NOTIFICATIONS', 'android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: getAssetPath('adaptive-icon-foreground.png'),
        monochromeImage: getAssetPath('adaptive-icon-foreground.png'),
        backgroundImage: getAssetPath('adaptive-icon-background.png'),
      },
    },
    extra: { hasGoogleMapsKey: { android: Boolean(mapKeys.android), ios: Boolean(mapKeys.ios) } },
    plugins: [
      ...buildLinkingPlugins(firebaseFiles !== null),
      ...buildPermissionPlugins(notificationIcon),
      [withNotificationIcon, { icon: notificationIcon }],
      ['react-native-maps', { androidGoogleMapsApiKey: mapKeys.android, iosGoogleMapsApiKey: mapKeys.ios }],
      [
        'expo-splash-screen',
        { image: getAssetPath('splash-icon.png'), imageWidth: 112, backgroundColor: SPLASH_COLOR },
      ],
      ['expo-localization', { supportedLocales: ['en', 'tr'] }],
      '@react-native-community/datetimepicker',
    ],
  };
};

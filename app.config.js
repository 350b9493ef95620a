const { version } = require('./package.json');

const APPLICATION_ID = 'app.tintling';
const BACKGROUND_COLOR = '#FAF7F2';

const USAGE_DESCRIPTIONS = {
  camera: 'Tintling uses the camera when you take a photo to turn into a coloring page.',
  photos: 'Tintling opens only the photo you pick, to turn it into a coloring page.',
  microphone: 'Tintling records the idea you say, to write it down for you. The recording is not kept.',
  tracking: 'Tintling adds an ID to crash reports so we can fix problems faster. It is never used for ads.',
};

module.exports = {
  name: 'Tintling',
  slug: 'tintling',
  scheme: 'tintling',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Plain HTTP is allowed only on the local network, where the development server runs.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      // The artworks' metadata must be backed up together with their files.
      RCTAsyncStorageExcludeFromBackup: false,
      // With limited access iOS would otherwise ask to extend the selection once per launch.
      PHPhotoLibraryPreventAutomaticLimitedAccessAlert: true,
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#FF7A66' },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'com.google.android.gms.permission.AD_ID'],
  },
  plugins: [
    'expo-asset',
    'expo-font',
    'expo-image',
    'expo-localization',
    'expo-sharing',
    'expo-status-bar',
    ['expo-audio', { microphonePermission: USAGE_DESCRIPTIONS.microphone, enableBackgroundPlayback: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: USAGE_DESCRIPTIONS.camera,
        photosPermission: USAGE_DESCRIPTIONS.photos,
        // `false` here would block recording for the whole app.
        microphonePermission: USAGE_DESCRIPTIONS.microphone,
      },
    ],
    // The plugin's backup rules include only shared preferences, which would leave out every artwork.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 288, backgroundColor: BACKGROUND_COLOR }],
    ['expo-tracking-transparency', { userTrackingPermission: USAGE_DESCRIPTIONS.tracking }],
  ],
};

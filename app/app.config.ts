import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';
import { version } from './package.json';

// Expo reads this file without the bundler, so the theme's colours cannot be imported.
const DEEP_GREEN = '#004922';

const appId = process.env.APP_ID || 'org.example.golfscorecardtrips';

const LOCATION =
  'Your location sorts courses by distance, and records the path of an activity that you choose to track.';

const config: ExpoConfig = {
  name: 'Golf Scorecard Trips',
  slug: 'golf-scorecard-trips',
  version,
  scheme: 'golftrips',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: DEEP_GREEN,
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleDisplayName: 'Golf Trips',
      // The share sheet's "Save Image" writes to the library in the app's name.
      NSPhotoLibraryAddUsageDescription: 'Save a photo, a video or a recap to your library.',
      NSLocalNetworkUsageDescription: 'The app reaches its server when that is on your own network.',
    },
  },
  android: {
    package: appId,
    // A cloud backup would carry scores and paths off the phone, and restore a queue without its session.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptiveIcon.png',
      monochromeImage: './assets/monochromeIcon.png',
      backgroundColor: DEEP_GREEN,
    },
    // The task manager hands over background fixes as persisted jobs, which need this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single' },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 200, backgroundColor: DEEP_GREEN }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes photos and videos for a hole, a round or a trip.',
        photosPermission: 'Choose photos and videos to add to a round or a trip.',
        microphonePermission: 'The microphone records the sound of your videos.',
      },
    ],
    [
      // Tracking that the user starts goes on under a locked screen with "while in use" access alone.
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION,
        locationAlwaysAndWhenInUsePermission: LOCATION,
        locationAlwaysPermission: LOCATION,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notificationIcon.png',
      },
    ],
    ['expo-notifications', { icon: './assets/notificationIcon.png', color: DEEP_GREEN }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-localization',
    'expo-video',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    'react-native-compressor',
  ],
};

/** A release build on Android refuses plain HTTP, which is all that a server on a home network speaks. */
function withPlainHttp(base: ExpoConfig): ExpoConfig {
  return withAndroidManifest(base, (android) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults).$['android:usesCleartextTraffic'] = 'true';
    return android;
  });
}

export default process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('http:') ? withPlainHttp(config) : config;

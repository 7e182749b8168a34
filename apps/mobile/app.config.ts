import type { ExpoConfig } from 'expo/config';
import { readBuildSettings } from './config/build-settings.ts';
import { PRIVACY_MANIFEST } from './config/privacy-manifest.ts';
import { colors } from './src/ui/tokens.ts';

const settings = readBuildSettings(process.env);

const LOCATION_TEXT = 'Streetglow uses your location to show the streets around you and to record your route.';
const ALWAYS_LOCATION_TEXT =
  'Streetglow keeps recording your route while the screen is off. It stops when you finish your activity.';
const MOTION_TEXT = 'Streetglow counts your steps during an activity, so that driven routes never light up the map.';
const NOTIFICATION_ICON = './assets/notification-icon.png';

const plugins: ExpoConfig['plugins'] = [
  ['expo-router', { sitemap: false }],
  'expo-apple-authentication',
  'expo-background-task',
  'expo-localization',
  'expo-sqlite',
  // Android backups and device transfers include only preferences under this plugin's rules.
  ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
  ['expo-sensors', { motionPermission: MOTION_TEXT }],
  ['expo-notifications', { icon: NOTIFICATION_ICON, color: colors.accent, defaultChannel: 'default' }],
  ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: colors.background }],
  ['react-native-maps', { androidGoogleMapsApiKey: settings.googleMapsApiKey }],
  // Speech needs only the iOS `audio` mode below. Background playback would add an Android media service.
  ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
  [
    'expo-image-picker',
    {
      cameraPermission: 'Streetglow uses the camera when you take a photo for a post or your profile.',
      photosPermission: 'Streetglow uses only the photos that you choose for a post or your profile.',
      microphonePermission: false,
    },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: LOCATION_TEXT,
      locationAlwaysAndWhenInUsePermission: ALWAYS_LOCATION_TEXT,
      locationAlwaysPermission: ALWAYS_LOCATION_TEXT,
      motionUsagePermission: MOTION_TEXT,
      isIosBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: NOTIFICATION_ICON,
    },
  ],
];

const config: ExpoConfig = {
  name: 'Streetglow',
  slug: 'streetglow',
  version: '1.0.0',
  scheme: 'streetglow',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: colors.background,
  primaryColor: colors.accent,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: settings.applicationId,
    appleTeamId: settings.appleTeamId,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { UIBackgroundModes: ['audio'] },
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: settings.applicationId,
    googleServicesFile: settings.googleServicesFile,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.background },
    allowBackup: false,
    // expo-task-manager schedules persisted jobs without declaring the permission that they need.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED', 'android.permission.ACTIVITY_RECOGNITION'],
    // WRITE_EXTERNAL_STORAGE stays, because the camera picker requires it up to Android 9.
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins,
  extra: {
    hasGoogleMapsApiKey: settings.googleMapsApiKey !== undefined,
    eas: { projectId: settings.easProjectId },
  },
};

export default config;

// Lets Expo's config loader import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { DARK_COLORS, LIGHT_COLORS } from './constants/colors';
import { version } from './package.json';

const applicationId = process.env.PORCHLINE_APPLICATION_ID || 'app.porchline.mobile';

const microphonePermission =
  'Porchline uses the microphone for business calls and for videos that you record.';
const cameraPermission = 'Porchline uses the camera to take photos and videos of your jobs.';
const photosPermission =
  'Porchline attaches the photos and videos that you choose to texts, chats and cards.';

/** Libraries declare these. The app uses none, and Google Play restricts most of them. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'CALL_PHONE',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_PHONE_NUMBERS',
  'READ_PHONE_STATE',
  'SYSTEM_ALERT_WINDOW',
];

/** The reasons that the privacy manifests of React Native and the Expo modules give. */
const ACCESSED_API_REASONS = {
  DiskSpace: ['85F4.1', 'E174.1'],
  FileTimestamp: ['0A2A.1', '3B52.1', 'C617.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const COLLECTED_DATA_TYPES = [
  'AudioData',
  'DeviceID',
  'EmailAddress',
  'EmailsOrTextMessages',
  'Name',
  'OtherUserContent',
  'PhoneNumber',
  'PhotosorVideos',
  'PhysicalAddress',
  'UserID',
];

const config: ExpoConfig = {
  name: 'Porchline',
  slug: 'porchline',
  scheme: 'porchline',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  primaryColor: LIGHT_COLORS.primary,
  ios: {
    bundleIdentifier: applicationId,
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: applicationId,
    // Without this file the app builds and runs, but receives no pushes.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    // A backup would copy customers' messages, and restore an outbox that was already sent.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: LIGHT_COLORS.primary,
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    './plugins/withCalls',
    ['@config-plugins/react-native-webrtc', { cameraPermission, microphonePermission }],
    '@react-native-community/datetimepicker',
    '@rnmapbox/maps',
    'expo-asset',
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    'expo-background-task',
    // Self-managed Telecom calls need Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    'expo-document-picker',
    'expo-file-system',
    'expo-font',
    'expo-image',
    ['expo-image-picker', { cameraPermission, microphonePermission, photosPermission }],
    [
      'expo-notifications',
      { icon: './assets/images/notification-icon.png', color: LIGHT_COLORS.primary },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-sharing',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-icon.png',
        imageWidth: 180,
        backgroundColor: LIGHT_COLORS.headerStart,
        dark: {
          image: './assets/images/splash-icon.png',
          backgroundColor: DARK_COLORS.headerStart,
        },
      },
    ],
    'expo-sqlite',
    'expo-status-bar',
    'expo-video',
  ],
};

export default config;

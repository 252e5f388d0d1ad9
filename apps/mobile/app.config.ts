import type { ExpoConfig } from 'expo/config'

const {
  APP_ID = 'com.printmarket.app',
  EAS_BUILD_PROFILE = 'development',
  EAS_PROJECT_ID,
  EXPO_PUBLIC_API_URL = '',
  GOOGLE_IOS_CLIENT_ID,
  GOOGLE_SERVICES_FILE,
} = process.env

// Such a release would refuse to start, and it is better to hear that before it is built.
if (EAS_BUILD_PROFILE !== 'development' && !EXPO_PUBLIC_API_URL.trim().startsWith('https://'))
  throw new Error("A release build needs EXPO_PUBLIC_API_URL set to your server's https address.")

const MAGENTA = '#C2006B'

/** Libraries and the project template ask for these. The system's own pickers need none of them. */
const UNUSED_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACTIVITY_RECOGNITION',
  'CAMERA',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
]

/** Google hands an iPhone back to the app at its client id, reversed. Android needs no such setting. */
const googleOnIos: NonNullable<ExpoConfig['plugins']> = GOOGLE_IOS_CLIENT_ID
  ? [
      [
        'react-native-nitro-google-signin',
        { iosUrlScheme: GOOGLE_IOS_CLIENT_ID.split('.').reverse().join('.') },
      ],
    ]
  : []

export default {
  name: 'Printmarket',
  slug: 'printmarket',
  // A payment returns to the app by this scheme: see `paymentScreenUrl` in the contract.
  scheme: 'printmarket',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_FILE,
    // A backup would keep an account's cache past its sign-out.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: MAGENTA,
    },
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  // By default, code that any two screens share is sent with the first.
  experiments: { reactCompiler: true, chunking: { mode: 'granular' } },
  extra: { eas: { projectId: EAS_PROJECT_ID } },
  plugins: [
    'expo-router',
    // None of the app's languages runs from right to left, so a phone set to Urdu must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    'expo-web-browser',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#FAF7F2',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#151311' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location is used to find print shops near you, or to place your own.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Choose a photo to print, or to send in a chat.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: MAGENTA }],
    ...googleOnIos,
  ],
} satisfies ExpoConfig

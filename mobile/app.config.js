const path = require('node:path')
const { version } = require('./package.json')
const { colors } = require('./src/config/brandColors.json')

const APPLICATION_ID = 'kr.hansap.app'
const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON
const GOOGLE_SERVICE_INFO_PLIST = process.env.GOOGLE_SERVICE_INFO_PLIST

// The template and the libraries declare these for features that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
]

// Absolute, because the development project extends this file from another directory.
const resolveImage = (name) => path.join(__dirname, 'assets/images', name)

// The Firebase plugins fail without their configuration files. With one platform's file only,
// prebuild needs --platform.
const hasFirebase = Boolean(GOOGLE_SERVICES_JSON || GOOGLE_SERVICE_INFO_PLIST)
const firebasePlugins = [
  // With Swift packages, the symbol upload of version 26.4 looks for the plist in the wrong
  // directory and fails the build. With CocoaPods it finds the file.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
]

module.exports = {
  // The Xcode project takes this name, and drops Hangul from it. `locales` has the Korean name.
  name: 'Hansap',
  slug: 'hansap',
  version,
  scheme: 'hansap',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: colors.background,
  icon: resolveImage('icon.png'),
  locales: {
    ko: {
      ios: {
        CFBundleDisplayName: '한삽',
        NSPhotoLibraryUsageDescription: '면허증 사진을 올리려면 사진 접근이 필요해요.',
      },
      android: { app_name: '한삽' },
    },
    en: { ios: { CFBundleDisplayName: 'Hansap' }, android: { app_name: 'Hansap' } },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICE_INFO_PLIST,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // A backup would copy the cached orders and messages off the phone.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: colors.header,
      foregroundImage: resolveImage('adaptive-icon.png'),
      monochromeImage: resolveImage('adaptive-icon-monochrome.png'),
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    ['expo-status-bar', { style: 'light' }],
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-build-properties',
      // React Native Firebase needs frameworks, and the current iOS SDK the scene life cycle.
      { ios: { useFrameworks: 'dynamic', enableSceneSupport: true } },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Hansap needs access to your photos to upload your licence.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: resolveImage('notification-icon.png'),
        color: colors.accent,
        defaultChannel: 'order_updates',
      },
    ],
    [
      'expo-splash-screen',
      { image: resolveImage('splash.png'), imageWidth: 200, backgroundColor: colors.header },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY }],
    ...(hasFirebase ? firebasePlugins : []),
  ],
  extra: { hasAndroidMapsKey: Boolean(GOOGLE_MAPS_ANDROID_KEY) },
}

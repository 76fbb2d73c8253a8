// What differs between builds comes from the environment; see docs/phones.md.
const {
  API_URL,
  GOOGLE_MAPS_IOS_KEY,
  GOOGLE_MAPS_ANDROID_KEY,
  APP_ID = 'com.example.winetastingbooking',
} = process.env;

const PAPER = '#FBF8F2';
const NIGHT = '#0D0F16';
const CLARET = '#8C1D40';

export default {
  name: 'Wine Tasting Booking',
  slug: 'wine-tasting-booking',
  scheme: 'winetasting',
  version: '2.0.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    allowBackup: false,
    // Expo's template asks to draw over other apps, which only its debug menu does.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: CLARET },
  },
  web: { output: 'single', favicon: './assets/icon.png', lang: 'en' },
  plugins: [
    // An app built with the iOS 27 SDK is stopped at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-font',
    'expo-web-browser',
    [
      'expo-splash-screen',
      {
        image: './assets/icon.png',
        imageWidth: 120,
        backgroundColor: PAPER,
        dark: { backgroundColor: NIGHT },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your position is used to show how far away each winery is, and which are near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera reads a wine label. The photo stays on your phone.',
        photosPermission: 'Choose a photo of a wine label to look the wine up.',
        microphonePermission: false,
      },
    ],
    [
      'react-native-maps',
      { iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY, androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY },
    ],
  ],
  extra: {
    apiUrl: API_URL,
    hasMapsKey: { ios: Boolean(GOOGLE_MAPS_IOS_KEY), android: Boolean(GOOGLE_MAPS_ANDROID_KEY) },
  },
};

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';

const APP_IDENTIFIER = process.env.APP_IDENTIFIER ?? 'app.deckle.cards';
const BUILD_NUMBER = process.env.APP_BUILD_NUMBER ?? '1';
const INK_GREEN = '#143D33';
/** Android's default of 6 MB holds only a few thousand cached cards. */
const ASYNC_STORAGE_SIZE_MB = 512;
/** Each dot matches one character of the slug, so the card's vCard and photo stay with the browser. */
const ONLINE_CARD_PATH_PATTERN = '/c/..........';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
/** The host whose online card links open the app. Both platforms verify such links over HTTPS only. */
const linkHost = apiUrl?.startsWith('https://') ? new URL(apiUrl).hostname : undefined;

const permissionTexts = {
  en: {
    NSCameraUsageDescription: 'Deckle uses the camera to photograph business cards.',
    NSPhotoLibraryUsageDescription: 'Deckle reads the business cards in the photos that you choose.',
    NSContactsUsageDescription:
      'Deckle saves the cards that you choose to your contacts, and checks for duplicates first.',
  },
  ja: {
    NSCameraUsageDescription: '名刺を撮影するためにカメラを使用します。',
    NSPhotoLibraryUsageDescription: '選択した写真から名刺を読み取ります。',
    NSContactsUsageDescription: '選択した名刺を連絡先に保存し、重複がないか確認するために使用します。',
  },
};

const config: ExpoConfig = {
  name: 'Deckle',
  slug: 'deckle',
  scheme: 'deckle',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: permissionTexts.en }, ja: { ios: permissionTexts.ja } },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : [],
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: INK_GREEN,
    },
    // The project template declares these, and the app uses neither.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW', 'android.permission.VIBRATE'],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost, pathPattern: ONLINE_CARD_PATH_PATTERN }],
          },
        ]
      : [],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-splash-screen', { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: INK_GREEN }],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.en.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
        cameraPermission: permissionTexts.en.NSCameraUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-contacts', { contactsPermission: permissionTexts.en.NSContactsUsageDescription }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  ],
};

export default withGradleProperties(config, (gradleConfig) => {
  AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradleConfig.modResults,
    'AsyncStorage_db_size_in_MB',
    String(ASYNC_STORAGE_SIZE_MB),
  );
  return gradleConfig;
});

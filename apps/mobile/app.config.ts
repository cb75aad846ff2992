import type { ExpoConfig } from 'expo/config';

import colors from './src/styles/colors.json';

const APP_ID = 'app.brickbid';
const LOCATION_PURPOSE = 'BrickBid shows your client where the truck is, from Depart until Delivered.';

const androidMapsKey = process.env.BRICKBID_ANDROID_MAPS_KEY;

const config: ExpoConfig = {
  name: 'BrickBid',
  slug: 'brickbid',
  scheme: 'brickbid',
  version: '0.1.0',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: colors.brand },
    // The device caches orders and addresses, which must not outlive a deletion in a cloud backup.
    allowBackup: false,
    // The location task is delivered as a persisted job, which Android refuses without this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', lang: 'en', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: 'production' }, sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'BrickBid uses the camera to photograph delivered bricks.',
        photosPermission: 'BrickBid uses the photos you choose as delivery proof or product pictures.',
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysAndWhenInUsePermission: LOCATION_PURPOSE,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160 }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
  ],
  extra: { apiUrl: process.env.BRICKBID_API_URL, hasAndroidMapsKey: Boolean(androidMapsKey) },
};

export default config;

import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import type { ExpoConfig } from 'expo/config';

const { CLUB_APP_NAME = 'Club Portal', CLUB_APP_ID = 'org.example.clubportal', EAS_PROJECT_ID } = process.env;

const clubUrl = process.env.EXPO_PUBLIC_CLUB_URL;
const clubHost = clubUrl?.startsWith('https://') ? new URL(clubUrl).hostname : undefined;
if (process.env.EAS_BUILD && !clubHost) throw new Error('Set EXPO_PUBLIC_CLUB_URL to the club’s https:// address.');

// Android cannot leave out /api, whose downloads and pages belong in a browser, so it is given each screen instead.
const screenPaths = ['src/app', 'src/app/(club)']
  .flatMap((folder) => readdirSync(join(__dirname, folder)))
  .map((file) => parse(file).name)
  .filter((name) => /^[a-z]/.test(name) && name !== 'index')
  .map((name) => ({ pathPrefix: `/${name}` }));

const cameraPermission = 'The camera takes the photo for a membership, and staff use it to scan cards.';

const config: ExpoConfig = {
  name: CLUB_APP_NAME,
  slug: 'club-portal',
  scheme: 'clubportal',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: CLUB_APP_ID,
    supportsTablet: true,
    associatedDomains: clubHost ? [`applinks:${clubHost}`] : [],
    // The app encrypts nothing but its HTTPS connections.
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: CLUB_APP_ID,
    // Android gives no push token without Firebase's file.
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    // The cache holds the card's key, which belongs to this device alone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon.png', backgroundColor: '#0F5C40' },
    intentFilters: clubHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ path: '/' }, ...screenPaths].map((path) => ({ scheme: 'https', host: clubHost, ...path })),
          },
        ]
      : [],
    permissions: ['android.permission.health.READ_EXERCISE', 'android.permission.health.READ_STEPS'],
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_SETTINGS',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/icon.png', imageWidth: 200, backgroundColor: '#0F5C40' }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-image-picker',
      {
        cameraPermission,
        photosPermission: 'You can choose the photo for a membership from your library.',
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Bookings that you add to your calendar are kept up to date there.',
        remindersPermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-notifications',
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Your workouts are added to your log. Your steps are read only while you have a steps goal or challenge.',
        NSHealthUpdateUsageDescription: false,
        background: false,
      },
    ],
    'react-native-health-connect',
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
  ],
  extra: { eas: { projectId: EAS_PROJECT_ID } },
};

export default config;

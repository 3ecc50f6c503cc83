import { deepStrictEqual } from 'node:assert';
import { runExpo } from '../shell';

const ANDROID = {
  CAMERA: 'the desk scans cards and takes members’ photos',
  INTERNET: 'the club’s server',
  READ_CALENDAR: 'finding a calendar to add a booking to',
  VIBRATE: 'notifications and the desk’s result',
  WRITE_CALENDAR: 'Add to calendar',
  'health.READ_EXERCISE': 'workouts from a linked tracker',
  'health.READ_STEPS': 'a steps goal or challenge',
};

const IOS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** Config plugins add permissions of their own accord. The app must ask for exactly these, and claim the club's links. */
export async function checkPermissions(): Promise<void> {
  const config = await runExpo(['config', '--type', 'introspect', '--json'], {
    EXPO_PUBLIC_CLUB_URL: 'https://club.example',
  });
  const { android, ios } = JSON.parse(config)._internal.modResults;
  const asked = (android.manifest.manifest['uses-permission'] as { $: Record<string, string> }[])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));
  deepStrictEqual(asked.sort(), Object.keys(ANDROID));

  const reasons = Object.entries<string>(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  deepStrictEqual(reasons.map(([key]) => key).sort(), IOS);
  deepStrictEqual(
    reasons.filter(([, reason]) => reason.startsWith('Allow $(PRODUCT_NAME)')),
    [],
    'Each permission needs a reason of our own',
  );

  deepStrictEqual(ios.entitlements, {
    'aps-environment': 'development',
    'com.apple.developer.associated-domains': ['applinks:club.example'],
    'com.apple.developer.healthkit': true,
  });
  const claimed = JSON.stringify(android.manifest.manifest.application[0].activity).match(/(?<=pathPrefix":")[^"]+/g);
  deepStrictEqual(
    ['/activate', '/reset-password', '/classes/1', '/api/openapi.json'].map((path) =>
      claimed?.some((start) => path.startsWith(start)),
    ),
    [true, true, true, false],
  );
}

import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { pickPhoto } from './pick-photo';

test('a denied camera is never opened, and backing out of the library picks nothing', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect([await pickPhoto('camera'), await pickPhoto('library'), launchCameraAsync.mock.calls]).toEqual([
    'denied',
    undefined,
    [],
  ]);
});

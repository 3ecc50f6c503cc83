import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { bytesAt } from './file-bytes';

const PHOTO_WIDTH = 480;

/** A small JPEG, redrawn, so that it carries none of the original's location data. Undefined if none was chosen. */
export async function pickPhoto(from: 'camera' | 'library'): Promise<ArrayBuffer | 'denied' | undefined> {
  if (from === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const launch = from === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const [photo] = (await launch({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] })).assets ?? [];
  if (!photo) return undefined;
  const resized = await ImageManipulator.manipulate(photo.uri).resize({ width: PHOTO_WIDTH }).renderAsync();
  return bytesAt((await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })).uri);
}

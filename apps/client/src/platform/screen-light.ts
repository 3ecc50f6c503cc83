import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

/** Full brightness and no sleep, until the function it resolves to is called. */
export async function brightenScreen(): Promise<() => Promise<void>> {
  const before = await getBrightnessAsync();
  await setBrightnessAsync(1);
  await activateKeepAwakeAsync('card');
  return async () => {
    // Restoring does nothing on iOS, so there the saved value is set back.
    await (Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(before));
    await deactivateKeepAwake('card');
  };
}

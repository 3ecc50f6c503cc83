import AsyncStorage from '@react-native-async-storage/async-storage';

/** A key for what this device keeps for one account. It outlives an expired sign-in, but not signing out. */
export const accountKey = (accountId: string, name: string): string => `account ${accountId} ${name}`;

export async function keysUnder(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function forgetAccount(accountId: string): Promise<void> {
  await AsyncStorage.multiRemove(await keysUnder(accountKey(accountId, '')));
}

import { deleteItemAsync, getItem, setItemAsync } from 'expo-secure-store';

const KEY = 'club-session';

export function readSession(): string | null {
  return getItem(KEY);
}

export function writeSession(value: string | null): Promise<void> {
  return value === null ? deleteItemAsync(KEY) : setItemAsync(KEY, value);
}

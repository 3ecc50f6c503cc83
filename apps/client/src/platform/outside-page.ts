import { Linking } from 'react-native';

/** Whether a page that is opened can come straight back to a screen of the app. */
export const returnsByLink: boolean = false;

export function openPage(url: string): void {
  void Linking.openURL(url);
}

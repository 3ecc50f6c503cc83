import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { clubUrl } from './host';

export function watchConnectivity(): void {
  // Left alone, NetInfo would probe a Google address.
  NetInfo.configure({ reachabilityUrl: `${clubUrl}/api/health`, reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

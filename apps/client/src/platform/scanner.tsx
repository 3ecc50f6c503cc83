import { Camera, CameraView } from 'expo-camera';
import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { prepareDecoder } from './decoder';
import type { Outcome } from './outcome';

export async function openCamera(): Promise<Outcome> {
  await prepareDecoder();
  const permission = await Camera.requestCameraPermissionsAsync().catch(() => undefined);
  if (!permission) return 'unsupported';
  return permission.granted ? 'ok' : 'denied';
}

/** Calls `onCode` for every frame that shows a code. */
export function Scanner({ onCode }: { onCode(code: string): void }): ReactElement {
  // CameraView keeps the first callback that it was given.
  const latest = useRef(onCode);
  latest.current = onCode;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr', 'code128', 'code39'] }}
      onBarcodeScanned={({ data }) => latest.current(data)}
    />
  );
}

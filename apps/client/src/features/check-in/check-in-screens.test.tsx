import { readCode } from '@club/domain/check-in/card-code';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Camera } from 'expo-camera';
import { notificationAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { QrCode } from '@/ui/qr-code';
import { renderScreen } from '../../../test/render';
import { CardScreen } from './card-screen';
import { DeskScreen } from './desk-screen';

const DESK = { 'GET /api/check-ins': { items: [] }, 'POST /api/check-ins': { result: 'allowed', member: null } };

test('the card brightens the screen until it is left, and marks its code when offline', async () => {
  const { unmount } = renderScreen(<CardScreen />, {
    'GET /api/me/card': { device: 'a'.repeat(32), key: 'b'.repeat(64) },
  });
  await screen.findByText(/New code in/);
  const claim = () => readCode(screen.UNSAFE_getByType(QrCode).props.value);
  expect(claim()).toMatchObject({ memberNumber: '00001207', offline: false });
  act(() => onlineManager.setOnline(false));
  await screen.findByText('offline');
  expect(claim().offline).toBe(true);

  expect(setBrightnessAsync).toHaveBeenLastCalledWith(1);
  unmount();
  await waitFor(() =>
    Platform.OS === 'ios'
      ? expect(setBrightnessAsync).toHaveBeenLastCalledWith(0.4)
      : expect(restoreSystemBrightnessAsync).toHaveBeenCalled(),
  );
});

test('a card held up to the camera is sent once, however many frames show it', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const { requests } = renderScreen(<DeskScreen />, DESK);
  fireEvent.press(screen.getByRole('button', { name: 'Use camera' }));
  await screen.findByText('Stop camera');
  for (const data of ['A', 'A', 'A', 'B']) screen.UNSAFE_getByType('CameraView').props.onBarcodeScanned({ data });
  await screen.findByText('Allowed');
  expect(requests.flatMap(({ body }) => (body ? JSON.parse(body).code : []))).toEqual(['A', 'B']);
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('with the camera denied, the desk types the member number', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const { requests } = renderScreen(<DeskScreen />, DESK);
  fireEvent.press(screen.getByRole('button', { name: 'Use camera' }));
  await screen.findByText(/The camera is not available/);
  fireEvent(screen.getByLabelText(/Scan a card/), 'submitEditing', { nativeEvent: { text: '1207' } });
  await screen.findByText('Allowed');
  expect(requests.map(({ body }) => body)).toContain('{"memberNumber":"1207"}');
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { loadQueue, sendQueue } from '@/core/log-queue';
import { healthStore } from '@/platform/health';
import { renderScreen } from '../../../test/render';
import { MealList } from './meal-list';
import { SourcesScreen } from './sources-screen';
import { linkHealth, syncHealth } from './sync-health';

jest.mock('@/platform/health', () => ({
  healthStore: { name: 'Health', connect: jest.fn(), readWorkouts: jest.fn(), readSteps: jest.fn() },
}));

const PROFILE = 'GET /api/me/progress/profile';
beforeEach(() => AsyncStorage.clear());

test('a meal typed offline with a decimal comma is stored on the phone, for that account alone', async () => {
  onlineManager.setOnline(false);
  renderScreen(<MealList />);
  fireEvent.press(screen.getByText('Log a meal'));
  fireEvent.changeText(screen.getByLabelText('Calories'), '400');
  fireEvent.changeText(screen.getByLabelText('Protein (g)'), '30,5');
  fireEvent.press(screen.getByText('Save meal'));
  await screen.findByText('Pending');
  screen.unmount();
  await sendQueue('me');
  expect([await loadQueue('me'), await loadQueue('other')]).toMatchObject([
    [{ body: { calories: 400, proteinG: 30.5 } }],
    [],
  ]);
});

test('a denied permission leaves the store not linked', async () => {
  healthStore.connect.mockResolvedValue('denied');
  const { requests } = renderScreen(<SourcesScreen />, { [PROFILE]: { link: 'not_linked', unit: 'lb' } });
  fireEvent.press(await screen.findByText('Connect'));
  await screen.findByText(/Permission was not given/);
  await waitFor(() => expect(screen.getByText('Not linked')).toBeTruthy());
  expect(requests.filter(({ route }) => route !== PROFILE)).toEqual([]);
});

test('the store’s cursor moves only after the club has the changes, and steps are read only when wanted', async () => {
  healthStore.connect.mockResolvedValue('ok');
  healthStore.readWorkouts.mockImplementation(async () => ({ workouts: [], deletedIds: ['gone'], cursor: 'next' }));
  const replies = { [PROFILE]: { link: 'linked', stepsFrom: null }, 'PUT /api/me/health-link': {} };
  renderScreen(null, replies);
  await expect(linkHealth('me')).rejects.toThrow('syncs');
  replies['POST /api/me/health-link/syncs'] = {};
  await syncHealth('me');
  await syncHealth('me');
  expect(healthStore.readWorkouts.mock.calls.map(([, cursor]) => cursor)).toEqual([undefined, undefined, 'next']);
  expect(healthStore.readSteps).not.toHaveBeenCalled();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setItemAsync } from 'expo-secure-store';
import { http } from '@/core/api/client';
import { renderScreen } from '../../../test/render';
import { SignInScreen } from './sign-in-screen';

test('a phone keeps its token in secure storage and sends it to the configured club', async () => {
  const { requests } = renderScreen(<SignInScreen />, {
    'GET /api/club': { name: 'Test Club' },
    'POST /api/sessions': { token: 'secret' },
    'GET /api/me': {},
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  await screen.findByText('Enter your password');

  fireEvent.changeText(screen.getByLabelText('E-mail'), 'ana@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'lob over the net');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await waitFor(() => expect(screen.queryAllByLabelText('Password').length).toBe(0));
  expect(setItemAsync).toHaveBeenCalledWith('club-session', expect.stringContaining('secret'));
  await http.GET('/api/me');
  expect(requests.at(-1)).toMatchObject({ url: 'https://club.example/api/me', authorization: 'Bearer secret' });
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../test/render';
import { MatchScreen } from './match-screen';

const MATCH = {
  id: 'one',
  title: 'Spring League',
  sport: 'tennis',
  bestOf: 3,
  round: 1,
  home: 'Ana',
  away: 'Ben',
  courtId: 'court',
  place: 'Tennis 1',
  startsAt: '2027-03-07T10:00:00-06:00',
  endsAt: '2027-03-07T11:30:00-06:00',
  state: 'scheduled',
  score: [],
  mySide: 'home',
};

test('a half-filled set is marked, and a set that was not played is not sent', async () => {
  const { requests } = renderScreen(<MatchScreen />, {
    'GET /api/matches/one': MATCH,
    'PUT /api/matches/one/score': { ok: true },
  });
  const sent = () => requests.filter(({ body }) => body).map(({ body }) => JSON.parse(body).score);
  fireEvent.press(await screen.findByText('Enter the score'));
  for (const [label, games] of Object.entries({ 'Set 1: Ana': '6', 'Set 1: Ben': '0', 'Set 2: Ana': '7' }))
    fireEvent.changeText(screen.getByLabelText(label), games);
  fireEvent.press(screen.getByText('Save score'));
  await screen.findByText(/^Set 2: /);
  expect(sent()).toEqual([]);

  fireEvent.changeText(screen.getByLabelText('Set 2: Ben'), '6');
  fireEvent.press(screen.getByText('Save score'));
  await waitFor(() =>
    expect(sent().flat()).toEqual([
      { home: 6, away: 0 },
      { home: 7, away: 6 },
    ]),
  );
});

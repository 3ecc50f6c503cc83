import { expect, test } from 'vitest';
import { localSmtp } from '../../apps/server/test/local-services';
import { press, see } from '../support/actions';
import { openSite } from '../support/browser';

test('a manager’s test e-mail is refused, listed with its cause and then delivered, and a test push appears', async () => {
  const smtp = await localSmtp();
  const { club, visit } = await openSite({ env: { ...smtp.env, CLUB_LOG_LEVEL: 'silent' } });
  const office = await visit(club.manager, '/manage/messaging', { size: 'desktop' });
  smtp.refuseWith = 451;
  await press(office, 'Send a test by E-mail');
  await see(office, 'Test queued');
  await club.catchUp();
  await office.reload();
  await see(office, /451 Not now.*Test message/);
  await see(office, 'Retry 8:01 am');

  smtp.refuseWith = undefined;
  club.advance(1);
  await club.catchUp();
  expect(smtp.received.map(({ subject }) => subject)).toEqual(['Test message']);
  await press(office, 'Send a test by Push');
  await see(office, 'No message has failed.');
  await see(office, 'This channel works.');
});

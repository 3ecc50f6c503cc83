import { expect, test } from 'vitest';
import { must } from '../../apps/server/test/club';
import { addClass, registerAll } from '../../apps/server/test/steps';
import { press, see } from '../support/actions';
import { openSite } from '../support/browser';

test('when a booked member cancels, the first on the waitlist is booked and gets a push', async () => {
  const { club, visit } = await openSite();
  const [holder, waiting] = await club.people(2);
  await registerAll([holder, waiting], await addClass(club, { capacity: 1 }));
  await must(waiting.delete('/api/me/push-queue'));
  const waitingPhone = await visit(waiting);
  await see(waitingPhone, 'Waitlisted');

  const holderPhone = await visit(holder, '/bookings');
  await press(holderPhone, 'Cancel Spin');
  await see(holderPhone, 'Cancelling is free until Tue, Mar 9, 4:00 pm');
  await press(holderPhone, 'Cancel booking');

  await see(waitingPhone, 'A place opened: you’re booked');
  await press(waitingPhone, 'Open');
  await see(waitingPhone, 'You’re booked. See you there.');
  expect((await must(waiting.delete('/api/me/push-queue'))).items).toEqual([]);
});

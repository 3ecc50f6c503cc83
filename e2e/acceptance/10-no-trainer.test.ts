import { fullName } from '@club/domain/format/names';
import { expect, test } from 'vitest';
import { addProgram } from '../../apps/server/test/money';
import { itemsAt } from '../../apps/server/test/training';
import { follow, press, see } from '../support/actions';
import { openSite } from '../support/browser';

test('without a trainer, the Trainer tab leads to Programs, where buying training assigns one', async () => {
  const { club, visit } = await openSite();
  const trainer = await club.person('trainer');
  await addProgram(club, {
    kind: 'training',
    title: 'Taster',
    priceCents: 0,
    pack: { sessions: 2, trainerId: trainer.id },
  });
  const phone = await visit(await club.person());
  await follow(phone, 'Trainer');
  await see(phone, 'No trainer assigned — book personal training');
  await press(phone, 'See programs');
  await follow(phone, /Taster/);
  await press(phone, 'Register · Free');
  await see(phone, 'You have this pack');
  await follow(phone, 'Trainer');
  await see(phone, `Message ${fullName(trainer)}`);
  expect(await itemsAt(trainer, '/api/clients')).toMatchObject([{ sessionsLeft: 2 }]);
});

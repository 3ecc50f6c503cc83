import fc from 'fast-check';
import { expect, test } from 'vitest';
import { drawOrder, lossesIn } from './rules';

const ENTRANTS = Array.from({ length: 30 }, (_, index) => ({ memberId: `player-${index}`, losses: index % 3 }));

test('the order of entry never changes the order drawn, and more losses always go first', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray(ENTRANTS, { minLength: ENTRANTS.length }), fc.string(), (entered, seed) => {
      const drawn = drawOrder(entered, seed);
      expect(drawn).toEqual(drawOrder(ENTRANTS, seed));
      expect(drawn.map(({ losses }) => losses).join('')).toMatch(/^2+1+0+$/);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test('only losses since the last win count, and being unable to book neither counts nor clears them', () => {
  expect(lossesIn(['lost', 'ineligible', 'lost', 'won', 'lost'])).toBe(2);
});

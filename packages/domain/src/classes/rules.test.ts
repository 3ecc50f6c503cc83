import fc from 'fast-check';
import { expect, test } from 'vitest';
import { planPromotions } from './rules';

test('promotion fills only free places, in order, and passes over nobody who could come', () => {
  fc.assert(
    fc.property(fc.integer({ min: -2, max: 6 }), fc.array(fc.boolean()), (free, eligible) => {
      const waitlist = eligible.map((_, index) => index);
      const { promoted, skipped } = planPromotions(free, waitlist, (index) =>
        eligible[index] ? undefined : { code: 'no', message: '' },
      );
      expect(promoted).toEqual(waitlist.filter((index) => eligible[index]).slice(0, Math.max(0, free)));
      expect(
        skipped.filter(([index]) => eligible[index] || promoted.filter((ahead) => ahead < index).length >= free),
      ).toEqual([]);
    }),
    { seed: 1 },
  );
});

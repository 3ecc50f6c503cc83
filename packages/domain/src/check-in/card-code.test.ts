import fc from 'fast-check';
import { expect, test } from 'vitest';
import { makeCode, readCode } from './card-code';

const hex = (length) => fc.stringMatching(new RegExp(`^[0-9a-f]{${length}}$`));

test('a code reads back as the claim that it was made from', () => {
  const claims = fc.record({
    memberNumber: fc.stringMatching(/^\d{8}$/),
    device: hex(32),
    window: fc.nat(99_999_999),
    offline: fc.boolean(),
  });
  fc.assert(
    fc.property(hex(64), claims, (key, claim) => void expect(readCode(makeCode(key, claim))).toEqual(claim)),
    { seed: 1 },
  );
});

test('other text is not a code', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 100 }),
      (text) => void expect(readCode(`CP1${text}`)).toBeUndefined(),
    ),
    { seed: 1 },
  );
});

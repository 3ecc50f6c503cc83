import { expect, test } from 'vitest';
import { signInWaitMs } from './rules';

const now = new Date('2027-03-08T12:00Z');
const wait = (failures) => signInWaitMs({ lastHere: now, onAccount: 0, fromAddress: 0, ...failures }, now) / 1000;

test('five tries are free, and then the wait doubles up to 15 minutes', () => {
  expect([4, 5, 6, 20].map((here) => wait({ here }))).toEqual([0, 15, 30, 900]);
});

const NEWCOMER = { here: 0, lastHere: null };

test('under attack, only someone who has failed must wait', () => {
  expect([wait({ here: 1, onAccount: 50 }), wait({ ...NEWCOMER, onAccount: 98, fromAddress: 499 })]).toEqual([900, 0]);
});

test('guesses spread over addresses, or over accounts, reach a ceiling', () => {
  expect([wait({ ...NEWCOMER, onAccount: 99 }), wait({ ...NEWCOMER, fromAddress: 500 })]).toEqual([900, 900]);
});

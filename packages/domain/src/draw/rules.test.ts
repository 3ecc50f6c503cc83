import { expect, test } from 'vitest';
import { rounded } from '../format/numbers';
import { drawOrder, LOSS_MEMORY_DAYS, lossesIn } from './rules';

const PLAYERS = Array.from({ length: 60 }, (_, index) => `player-${index}`);
const SLOTS = 20;
const WEEKS = 26;
const SEASONS = 100;

/** Each player's wins. Everyone enters every week, always in the same order, for a third as many slots. */
function season(name, remembersLosses) {
  const outcomes = new Map(PLAYERS.map((player) => [player, []]));
  for (let week = 0; week < WEEKS; week++) {
    const entrants = PLAYERS.map((memberId) => ({
      memberId,
      losses: remembersLosses ? lossesIn(outcomes.get(memberId).slice(0, LOSS_MEMORY_DAYS / 7)) : 0,
    }));
    for (const [place, { memberId }] of drawOrder(entrants, `${name} ${week}`).entries())
      outcomes.get(memberId).unshift(place < SLOTS ? 'won' : 'lost');
  }
  return [...outcomes.values()].map((own) => own.filter((outcome) => outcome === 'won').length);
}

const seasons = (remembersLosses) =>
  Array.from({ length: SEASONS }, (_, index) => season(`season ${index}`, remembersLosses));
const range = (wins) => [Math.min(...wins.flat()), Math.max(...wins.flat())];

// docs/rules.md quotes these figures.
test('entering first gains nothing, and a season’s wins are spread far more evenly than by lot', () => {
  const wins = seasons(true);
  const share = (from) =>
    rounded(
      (100 * wins.flatMap((own) => own.slice(from, from + 10)).reduce((a, b) => a + b)) / (10 * WEEKS * SEASONS),
      1,
    );
  expect({
    firstTen: share(0),
    lastTen: share(50),
    draw: range(wins),
    lottery: range(seasons(false)),
  }).toMatchInlineSnapshot(`
    {
      "draw": [
        8,
        9,
      ],
      "firstTen": 33.2,
      "lastTen": 33.3,
      "lottery": [
        1,
        17,
      ],
    }
  `);
  expect(Math.abs(share(0) - share(50))).toBeLessThan(0.5);
});

test('the order of entry never changes the order drawn', () => {
  const entrants = PLAYERS.map((memberId, index) => ({ memberId, losses: index % 2 }));
  expect(drawOrder([...entrants].reverse(), 'seed')).toEqual(drawOrder(entrants, 'seed'));
});

import { statSync } from 'node:fs';
import { CUES } from '@club/domain/videos/cues';
import { CLIP_SECONDS, EXERCISES } from '@club/domain/videos/exercises';
import { expect, test } from 'vitest';
import { FRAMES_A_SECOND, framesOf, repsOf } from './movement';
import { MOVEMENTS } from './movements/all';
import { toeOf } from './skeleton';

test('over 100 exercises each have a movement of their own, and files that are under 15 MB together', () => {
  expect(Object.keys(MOVEMENTS).sort()).toEqual(EXERCISES.map(({ name }) => name).sort());
  expect(new Set(Object.values(MOVEMENTS).map(({ keys }) => JSON.stringify(keys))).size).toBe(EXERCISES.length);
  expect(EXERCISES.length).toBeGreaterThan(100);
  const sizes = EXERCISES.flatMap(({ slug }) =>
    ['mp4', 'jpg'].map((type) => statSync(`apps/server/assets/clips/${slug}.${type}`).size),
  );
  expect(sizes.reduce((total, size) => total + size)).toBeLessThan(15_000_000);
});

test('every movement has two or three cues, and its figure moves', () => {
  for (const [name, movement] of Object.entries(MOVEMENTS)) {
    expect([2, 3], name).toContain(CUES[name]?.filter((cue) => cue.trim()).length);
    const shapes = framesOf(movement).map(({ head, arms, legs }) => JSON.stringify([head, arms, legs]));
    expect(new Set(shapes).size, name).toBeGreaterThan(5);
  }
});

test('in every frame nothing is through the floor, and every hand and foot reaches where it is held', () => {
  const faults = Object.entries(MOVEMENTS).flatMap(([name, movement]) => {
    const frames = framesOf(movement);
    const limbs = frames.flatMap(({ arms, legs }) => [...arms, ...legs]);
    const points = [
      ...limbs.flatMap(({ joint, end }) => [joint, end]),
      ...frames.flatMap(({ legs }) => legs.map(toeOf)),
    ];
    const lowest = Math.min(...points.map(([, y]) => y), ...frames.map(({ head }) => head[1] - 8));
    const stretch = Math.max(...limbs.map((limb) => limb.stretch));
    const whole = (CLIP_SECONDS * FRAMES_A_SECOND) % repsOf(movement) === 0;
    return lowest >= 0 && stretch <= 1.05 && whole
      ? []
      : `${name}: lowest ${lowest.toFixed(1)}, stretch ${stretch.toFixed(2)}`;
  });
  expect(faults).toEqual([]);
});

export const LEVEL_NAMES = ['Beginner', 'Improver', 'Intermediate', 'Advanced', 'Expert'] as const;

/** Levels run from 1. */
export const levelName = (level: number): string => LEVEL_NAMES[level - 1] ?? '';

interface LevelRange {
  minLevel: number;
  maxLevel: number;
}

export const suitsLevel = ({ minLevel, maxLevel }: LevelRange, level: number): boolean =>
  level >= minLevel && level <= maxLevel;

export function describeLevels({ minLevel, maxLevel }: LevelRange): string {
  if (minLevel === 1 && maxLevel === LEVEL_NAMES.length) return 'Any level';
  return minLevel === maxLevel ? levelName(minLevel) : `${levelName(minLevel)} to ${levelName(maxLevel).toLowerCase()}`;
}

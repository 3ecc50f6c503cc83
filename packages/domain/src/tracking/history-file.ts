import { remember } from '../common/collections';
import { type Sheet, squash } from '../common/sheet';
import { readDecimal } from '../format/numbers';
import { dateOf } from '../format/time';
import { MINUTE_MS } from '../time/plain-date';
import { type DateOrder, orderOf, readDate } from '../time/typed-date';
import { readTime } from '../time/typed-time';
import { type HistoryColumn, historyColumns } from './history-columns';
import { believableMinutes } from './rules';
import { type WorkoutInput, type WorkoutSet, workoutInput } from './schemas';
import { toKg, UNITS, type Unit } from './units';

const KILOMETRES: Record<string, number> = { km: 1, mi: 1.609344, miles: 1.609344, m: 0.001, meters: 0.001 };

/** `start` is wall time, "2026-11-02T18:05". */
export type FileWorkout = WorkoutInput & { start: string };

export interface History {
  workouts: FileWorkout[];
  rejected: { line: number; reason: string }[];
  needsUnit: boolean;
  /** Why none of the file can be read. */
  problem?: string;
}

class BadRow extends Error {}

type Cell = (column: HistoryColumn) => string;

function numberIn(cell: Cell, column: HistoryColumn): number | undefined {
  const value = readDecimal(cell(column));
  if (value === undefined && cell(column))
    throw new BadRow(`The ${column} “${cell(column).slice(0, 30)}” is not a number.`);
  return value || undefined;
}

function wallTime(text: string, order: DateOrder, thisYear: number): string {
  const date = readDate(text, order, thisYear);
  const [, clock = '0:00', half = ''] = /(\d{1,2}:\d\d)(?::\d\d)?\s*([ap]\.?m)?/i.exec(text) ?? [];
  const time = readTime(clock + half);
  if (!date || !time) throw new BadRow(`“${text.slice(0, 30)}” is not a date.`);
  return `${date}T${time}`;
}

/** "1h 5m", or seconds. */
function minutesInText(text: string): number {
  const part = (letter: string): number =>
    Number(new RegExp(`(\\d{1,9})\\s*${letter}`, 'i').exec(text.slice(0, 40))?.[1] ?? 0);
  return /^\d+$/.test(text) ? Number(text) / 60 : part('h') * 60 + part('m') + part('s') / 60;
}

/** A Strong or Hevy export, with one row for each set. `unit` is for a file that names none. */
export function readHistory({ headers, rows }: Sheet, unit: Unit | undefined, thisYear: number): History {
  const columns = historyColumns(headers);
  const history: History = { workouts: [], rejected: [], needsUnit: false };
  if (!columns.has('start') || !columns.has('exercise'))
    return {
      ...history,
      problem: 'This is not a Strong or Hevy export: it needs a date column and an exercise column.',
    };
  const cellsOf =
    (cells: string[]): Cell =>
    (column) =>
      cells[columns.get(column) ?? -1] ?? '';
  const order = orderOf(rows.map(({ cells }) => cellsOf(cells)('start')));
  if (order === 'unclear')
    return {
      ...history,
      problem:
        'The date column does not show whether the day or the month comes first. Use the file as the app exported it.',
    };
  const unitIn = (cell: Cell, column: 'weight' | 'distance'): string =>
    squash(cell(`${column}Unit`)) || squash(cellsOf(headers)(column)).slice(column.length);

  function setIn(cell: Cell): WorkoutSet {
    const [weight, distance] = [numberIn(cell, 'weight'), numberIn(cell, 'distance')];
    const named = unitIn(cell, 'weight');
    const weightUnit = named ? UNITS.find((known) => named.startsWith(known)) : unit;
    if (weight && named && !weightUnit) throw new BadRow(`“${named.slice(0, 30)}” is not lb or kg.`);
    const perUnit = KILOMETRES[unitIn(cell, 'distance') || (weightUnit ? { lb: 'mi', kg: 'km' }[weightUnit] : '')];
    if (!weightUnit && (weight || (distance && !perUnit))) history.needsUnit = true;
    const seconds = numberIn(cell, 'seconds');
    return {
      weightKg: weight && toKg(weight, weightUnit ?? 'kg'),
      reps: numberIn(cell, 'reps'),
      seconds: seconds && Math.round(seconds),
      distanceKm: distance && distance * (perUnit ?? 1),
      rpe: numberIn(cell, 'rpe'),
      warmUp: /^w(armup)?$/.test(squash(cell('setKind'))) || undefined,
    };
  }

  const workouts = new Map<string, FileWorkout & { line: number }>();
  for (const { line, cells } of rows) {
    const cell = cellsOf(cells);
    if (/^(resttimer|note)$/.test(squash(cell('setKind')))) continue;
    try {
      const [start, set, title] = [wallTime(cell('start'), order, thisYear), setIn(cell), cell('title') || 'Workout'];
      if (!cell('exercise')) throw new BadRow('The exercise has no name.');
      const { exercises } = remember(workouts, `${start} ${title}`, () => {
        const minutes = cell('end')
          ? (Date.parse(`${wallTime(cell('end'), order, thisYear)}Z`) - Date.parse(`${start}Z`)) / MINUTE_MS
          : minutesInText(cell('duration'));
        return {
          line,
          start,
          title,
          date: dateOf(start),
          durationMin: believableMinutes(Math.max(0, minutes)),
          notes: cell('notes'),
          exercises: [],
          planSessionId: null,
        };
      });
      if (exercises.at(-1)?.name !== cell('exercise'))
        exercises.push({ name: cell('exercise'), note: cell('note') || undefined, sets: [] });
      exercises.at(-1)?.sets.push(set);
    } catch (error) {
      if (!(error instanceof BadRow)) throw error;
      history.rejected.push({ line, reason: error.message });
    }
  }
  for (const { line, ...workout } of workouts.values()) {
    const [issue] = workoutInput.safeParse(workout).error?.issues ?? [];
    if (issue)
      history.rejected.push({
        line,
        reason: `The workout’s ${String(issue.path.at(-1))} cannot be kept: ${issue.message.toLowerCase()}.`,
      });
    else history.workouts.push(workout);
  }
  return history;
}

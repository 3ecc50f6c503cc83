import { remember } from '../common/collections';
import { type Sheet, squash } from '../common/sheet';
import { dateOf } from '../format/time';
import { MINUTE_MS } from '../time/plain-date';
import { orderOf } from '../time/typed-date';
import { BadRow, quoted, readAmount, readMinutes, readWallTime } from './history-cells';
import { type HistoryColumn, historyColumns } from './history-columns';
import { believableMinutes, exerciseKey } from './rules';
import { type LoggedExercise, type WorkoutInput, type WorkoutSet, workoutInput } from './schemas';
import { DISTANCES, MILE_KM, toKg, UNITS, type Unit } from './units';

const KILOMETRES = new Map(Object.entries({ km: 1, mi: MILE_KM, miles: MILE_KM, m: 0.001, meters: 0.001 }));

/** `start` is wall time, "2026-11-02T18:05". */
export type FileWorkout = WorkoutInput & { start: string };

export interface History {
  workouts: FileWorkout[];
  rejected: { line: number; reason: string }[];
  needsUnit: boolean;
  /** Why none of the file can be read. */
  problem?: string;
}

type Cell = (column: HistoryColumn) => string;

/** Names that look alike are spelled alike, so that their sets stay together. */
const tidy = (name: string): string => name.normalize().replace(/\s+/g, ' ');

/** The apps repeat an exercise's note on each of its sets, or give each set its own. */
function withNote(notes: string | undefined, note: string): string | undefined {
  return !note || notes?.includes(note) ? notes : [notes, note].filter(Boolean).join('\n');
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
  const order = orderOf([...new Set(rows.map(({ cells }) => cellsOf(cells)('start')))]);
  if (order === 'unclear')
    return {
      ...history,
      problem:
        'The date column does not show whether the day or the month comes first. Use the file as the app exported it.',
    };
  // Every set of a workout repeats these, and years of sets would otherwise hold up the server.
  const [times, words] = [new Map<string, string>(), new Map<string, string>()];
  const wallTime = (text: string): string => remember(times, text, () => readWallTime(text, order, thisYear));
  const word = (text: string): string => remember(words, text, () => squash(text));
  const unitIn = (cell: Cell, column: 'weight' | 'distance'): string =>
    word(cell(`${column}Unit`)) || word(cellsOf(headers)(column)).slice(column.length);

  function setIn(cell: Cell): WorkoutSet {
    const amount = (column: HistoryColumn): number | undefined => readAmount(cell(column), column);
    const [weight, distance, seconds] = [amount('weight'), amount('distance'), amount('seconds')];
    const named = unitIn(cell, 'weight');
    const weightUnit = named ? UNITS.find((known) => named.startsWith(known)) : unit;
    if (weight && named && !weightUnit) throw new BadRow(`${quoted(named)} is not lb or kg.`);
    const distanceUnit = unitIn(cell, 'distance') || (weightUnit && DISTANCES[weightUnit].name);
    const perUnit = KILOMETRES.get(distanceUnit ?? 'km');
    if (distance && !perUnit) throw new BadRow(`${quoted(distanceUnit ?? '')} is not km, mi or m.`);
    if ((weight && !weightUnit) || (distance && !distanceUnit)) history.needsUnit = true;
    return {
      weightKg: weight && toKg(weight, weightUnit ?? 'kg'),
      reps: amount('reps'),
      seconds: seconds && Math.round(seconds),
      distanceKm: distance && distance * (perUnit ?? 1),
      rpe: amount('rpe'),
      warmUp: /^w(armup)?$/.test(word(cell('setKind'))) || undefined,
    };
  }

  const workouts = new Map<string, FileWorkout & { line: number }>();
  for (const { line, cells } of rows) {
    const cell = cellsOf(cells);
    const kind = word(cell('setKind'));
    if (kind === 'resttimer') continue;
    try {
      const [start, set] = [wallTime(cell('start')), setIn(cell)];
      const [title, name] = [tidy(cell('title')) || 'Workout', tidy(cell('exercise'))];
      if (!name) throw new BadRow('The exercise has no name.');
      const { exercises } = remember(workouts, `${start} ${exerciseKey(title)}`, () => {
        const minutes = cell('end')
          ? (Date.parse(`${wallTime(cell('end'))}Z`) - Date.parse(`${start}Z`)) / MINUTE_MS
          : readMinutes(cell('duration'));
        return {
          line,
          start,
          title,
          date: dateOf(start),
          durationMin: believableMinutes(minutes),
          notes: cell('notes'),
          exercises: [],
          planSessionId: null,
        };
      });
      const last = exercises.at(-1);
      const exercise: LoggedExercise = last?.name === name ? last : { name, sets: [] };
      if (exercise !== last) exercises.push(exercise);
      exercise.note = withNote(exercise.note, cell('note'));
      if (kind !== 'note') exercise.sets.push(set);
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
  history.rejected.sort((a, b) => a.line - b.line);
  return history;
}

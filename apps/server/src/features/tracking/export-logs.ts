import { fromKg, fromKm } from '@club/domain/tracking/units';
import type { Call } from '../../core/context';
import type { CsvCell } from '../../core/files/csv';
import { loadProfile } from './profile';
import { allLogs } from './read-logs';

const COLUMNS = [
  'Log',
  'Date',
  'Name',
  'Minutes',
  'Exercise',
  'Set',
  'Weight',
  'Unit',
  'Reps',
  'Seconds',
  'Km',
  'RPE',
  'Calories',
  'Protein (g)',
  'Carbs (g)',
  'Fat (g)',
  'Steps',
  'Notes',
] as const;
type Line = Partial<Record<(typeof COLUMNS)[number], CsvCell>>;

/** Every log, with a row for each workout and for each of its sets, in the member's unit. */
export async function logRows(call: Call): Promise<CsvCell[][]> {
  const memberId = call.actor.id;
  const { unit } = await loadProfile(call);
  const weight = (kilograms: number | null | undefined): Line =>
    kilograms ? { Weight: fromKg(kilograms, unit), Unit: unit } : {};
  const steps = await call.db
    .selectFrom('dailySteps')
    .selectAll()
    .where('memberId', '=', memberId)
    .orderBy('date')
    .execute();
  const lines: Line[] = [
    ...(await allLogs(call, 'workout', memberId)).flatMap(({ date, title, durationMin, notes, exercises }) => [
      { Log: 'workout', Date: date, Name: title, Minutes: durationMin, Notes: notes },
      ...exercises.flatMap(({ name, note, sets }) =>
        sets.map((set, index) => ({
          Log: 'set',
          Date: date,
          Name: title,
          Exercise: name,
          Set: set.warmUp ? 'W' : index + 1,
          ...weight(set.weightKg),
          Reps: set.reps,
          Seconds: set.seconds,
          Km: set.distanceKm && fromKm(set.distanceKm, 'kg'),
          RPE: set.rpe,
          Notes: note,
        })),
      ),
    ]),
    ...(await allLogs(call, 'nutrition', memberId)).map((log) => ({
      Log: log.meal,
      Date: log.date,
      Name: log.name,
      Calories: log.calories,
      'Protein (g)': log.proteinG,
      'Carbs (g)': log.carbsG,
      'Fat (g)': log.fatG,
    })),
    ...(await allLogs(call, 'weight', memberId)).map(({ date, weightKg }) => ({
      Log: 'body weight',
      Date: date,
      ...weight(weightKg),
    })),
    ...steps.map((day) => ({ Log: 'steps', Date: day.date, Steps: day.steps })),
  ];
  return [[...COLUMNS], ...lines.map((entry) => COLUMNS.map((column) => entry[column]))];
}

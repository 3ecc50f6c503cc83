import { squash } from '../common/sheet';

// The headers of Strong's layouts and Hevy's, without case or punctuation.
const HEADERS = {
  start: /^(date|starttime)$/,
  end: /^endtime$/,
  title: /^(workoutname|title)$/,
  duration: /^(workout)?duration(sec)?$/,
  notes: /^(workoutnotes|description)$/,
  exercise: /^exercise(name|title)$/,
  note: /^(exercise)?notes$/,
  setKind: /^set(order|type)$/,
  weight: /^weight(kg|lbs?)?$/,
  weightUnit: /^weightunit$/,
  reps: /^reps$/,
  seconds: /^(duration)?seconds$/,
  distance: /^distance(km|miles|meters)?$/,
  distanceUnit: /^distanceunit$/,
  rpe: /^rpe$/,
};
export type HistoryColumn = keyof typeof HEADERS;

export function historyColumns(headers: string[]): Map<HistoryColumn, number> {
  const names = headers.map(squash);
  const found = Object.entries(HEADERS).map(
    ([column, wording]) => [column as HistoryColumn, names.findIndex((name) => wording.test(name))] as const,
  );
  return new Map(found.filter(([, index]) => index >= 0));
}

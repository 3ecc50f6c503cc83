export { ExercisePicker } from './exercise-picker';
export { useLogs } from './queries';
export { type WorkoutDraft, WorkoutSheet } from './workout-sheet';

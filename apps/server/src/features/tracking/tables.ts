import type { GoalMetric, LogKind } from '@club/domain/tracking/kinds';
import type { ExerciseRecord, MealInput, WeightInput, WorkoutInput } from '@club/domain/tracking/schemas';
import type { Unit } from '@club/domain/tracking/units';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../core/database/tables';

interface Logged {
  id: string;
  memberId: string;
  createdAt: Date;
  changedAt: Date;
}

declare module '../../core/database/tables' {
  interface Tables {
    workoutLogs: Logged &
      WorkoutInput & {
        exerciseKeys: string[];
        source: Generated<'manual' | 'device' | 'file'>;
        sourceId: string | null;
        sourceType: string | null;
        edited: Generated<boolean>;
        startedAt: Date | null;
        deleted: Generated<boolean>;
      };
    nutritionLogs: Logged & MealInput;
    weightLogs: Logged & WeightInput;
    exerciseRecords: { memberId: string; key: string; record: ExerciseRecord };
    dailySteps: { memberId: string; date: string; steps: number; device: string; changedAt: Date };
    goals: {
      memberId: string;
      metric: GoalMetric;
      target: number;
      deadline: string;
      start: number;
      startLogId: string | null;
    };
    trackingProfiles: {
      memberId: string;
      unit: Generated<Unit>;
      shareWithTrainer: Generated<boolean>;
      linkedAt: Date | null;
      lastSyncAt: Date | null;
      foundData: Generated<boolean>;
    };
  }
}

export type LogRow<Kind extends LogKind> = Selectable<Tables[`${Kind}Logs`]>;

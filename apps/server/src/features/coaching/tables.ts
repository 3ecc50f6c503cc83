import type { PlanContent, ResultInput, TrainingPlan } from '@club/domain/coaching/schemas';
import type { Generated } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    trainingPlans: TrainingPlan & { memberId: string; updatedAt: Date };
    planTemplates: PlanContent & { id: string; trainerId: string };
    progressResults: ResultInput & { id: string; memberId: string };
    messages: {
      id: string;
      seq: Generated<number>;
      memberId: string;
      trainerId: string;
      senderId: string;
      body: string;
      sentAt: Date;
      readAt: Date | null;
    };
    chatBlocks: { blockerId: string; blockedId: string };
    messageReports: { id: string; reporterId: string; reason: string; reportedAt: Date };
  }
}

import type { ChallengeInput } from '@club/domain/challenges/schemas';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../core/database/tables';

declare module '../../core/database/tables' {
  interface Tables {
    challenges: ChallengeInput & {
      id: Generated<string>;
      entrants: Generated<number>;
      managersTold: Generated<boolean>;
      confirmedAt: Date | null;
      cancelled: Generated<boolean>;
    };
    challengeEntries: {
      challengeId: string;
      memberId: string;
      seq: Generated<number>;
      anonymous: boolean;
      progress: Generated<number>;
      completedAt: Date | null;
      standing: Generated<number | null>;
      disqualifiedFor: string | null;
      won: Generated<boolean>;
      live: Generated<boolean>;
    };
  }
}

export type ChallengeRow = Selectable<Tables['challenges']>;
export type EntryRow = Selectable<Tables['challengeEntries']>;

import type { Sport } from '@club/domain/courts/sports';
import type { OpenGameInput } from '@club/domain/open-games/schemas';
import type { Generated } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    openGames: OpenGameInput & { id: string; invitedIds: Generated<string[]> };
    playerLevels: { memberId: string; sport: Sport; level: number; listed: boolean };
  }
}

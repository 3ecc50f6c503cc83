import type { VideoDetails } from '@club/domain/videos/schemas';
import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../core/database/tables';

declare module '../../core/database/tables' {
  interface Tables {
    videos: VideoDetails & {
      id: Generated<string>;
      durationSec: number;
      slug: string | null;
      address: string | null;
      thumbnailVersion: number | null;
      removed: Generated<boolean>;
    };
    watchPositions: { memberId: string; videoId: string; seconds: number; watchedAt: Date };
  }
}

export type VideoRow = Selectable<Tables['videos']>;

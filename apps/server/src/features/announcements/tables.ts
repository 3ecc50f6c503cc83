import type { Generated, Selectable } from 'kysely';
import type { Tables } from '../../core/database/tables';

declare module '../../core/database/tables' {
  interface Tables {
    announcements: {
      id: Generated<string>;
      title: string;
      body: string;
      marketing: boolean;
      push: boolean;
      publishedAt: Date;
      expiresAt: Date | null;
      toldThrough: string | null;
      pushSent: Generated<boolean>;
    };
  }
}

export type AnnouncementRow = Selectable<Tables['announcements']>;

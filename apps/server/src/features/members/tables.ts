import type { Selectable } from 'kysely';
import type { Tables } from '../../core/database/tables';

export type MemberRow = Selectable<Tables['members']>;

declare module '../../core/database/tables' {
  interface Tables {
    memberPhotos: { memberId: string; contentType: string; image: Buffer };
  }
}

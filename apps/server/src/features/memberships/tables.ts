import type { RequestInput } from '@club/domain/memberships/schemas';
import type { Generated } from 'kysely';

declare module '../../core/database/tables' {
  interface Tables {
    membershipRequests: RequestInput & {
      id: Generated<string>;
      memberId: string;
      state: Generated<'pending' | 'confirmed' | 'declined' | 'withdrawn'>;
      createdAt: Date;
    };
    memberNotes: { id: Generated<string>; memberId: string; authorId: string; body: string; createdAt: Date };
  }
}

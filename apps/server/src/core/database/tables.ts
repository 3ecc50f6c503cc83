import type { ClubSettings } from '@club/domain/club/settings';
import type { MemberStatus, Role, StaffLevel } from '@club/domain/members/roles';
import type { AuditArea } from '@club/domain/reports/schemas';
import type { Generated, GeneratedAlways } from 'kysely';

/** The tables that every feature reads. A feature adds its own to this interface in its `tables.ts`. */
export interface Tables {
  club: {
    name: Generated<string>;
    timeZone: Generated<string>;
    settings: Generated<Partial<ClubSettings>>;
    demo: Generated<boolean>;
    setUpAt: Date | null;
    secret: string;
    revision: Generated<string>;
  };
  households: {
    id: Generated<string>;
    externalId: string | null;
    payerId: string | null;
    payerChosen: Generated<boolean>;
  };
  members: {
    id: Generated<string>;
    memberNumber: string;
    keyTag: string | null;
    firstName: string;
    lastName: string;
    email: string | null;
    phone: string | null;
    birthDate: string | null;
    role: Generated<Role>;
    staffLevel: StaffLevel | null;
    status: Generated<MemberStatus>;
    membershipType: string | null;
    joinedOn: string | null;
    frozenUntil: string | null;
    frozenFrom: string | null;
    endsOn: string | null;
    nextPaymentOn: string | null;
    openingBalanceCents: Generated<number>;
    trainerId: string | null;
    householdId: string | null;
    dependant: Generated<boolean>;
    emergencyContact: string | null;
    leftOn: string | null;
    deletedAt: Date | null;
    photoVersion: number | null;
    createdAt: Date;
    searchText: GeneratedAlways<string>;
    sortName: GeneratedAlways<string>;
  };
  logins: { memberId: string; email: string; passwordHash: string; createdAt: Date };
  sessions: {
    id: Generated<string>;
    memberId: string;
    tokenHash: string;
    device: Generated<string>;
    createdAt: Date;
    lastSeenAt: Date;
    expiresAt: Date;
  };
  auditEntries: {
    id: Generated<number>;
    at: Date;
    actorId: string | null;
    area: AuditArea;
    summary: string;
    memberId: string | null;
    reason: string | null;
  };
  dailyRuns: { name: string; finishedFor: string };
}

import { z } from 'zod';
import { blankable, email, id, line, pageQuery, plainDate, requiredLine } from '../common/schemas';
import { MEMBER_STATUSES, ROLES, STAFF_LEVELS } from './roles';

const details = z.object({
  firstName: requiredLine(100),
  lastName: line(100),
  email: blankable(email),
  phone: blankable(line(40)),
  emergencyContact: blankable(line(200)),
  birthDate: blankable(plainDate),
  joinedOn: blankable(plainDate),
  /** Dues are counted from this date in place of `joinedOn`. */
  nextPaymentOn: blankable(plainDate),
  endsOn: blankable(plainDate),
  membershipType: blankable(line(100)),
  keyTag: blankable(line(64).toUpperCase()),
  trainerId: blankable(id),
  role: z.enum(ROLES),
  staffLevel: z.enum(STAFF_LEVELS).nullable(),
});

export const newMember = details.partial().extend({ firstName: details.shape.firstName, lastName: requiredLine(100) });
export type NewMember = z.infer<typeof newMember>;

export const statusChange = z.object({
  status: z.enum(MEMBER_STATUSES),
  frozenFrom: blankable(plainDate).optional(),
  frozenUntil: blankable(plainDate).optional(),
});
export type StatusChange = z.infer<typeof statusChange>;

export const memberChanges = details.extend(statusChange.shape).partial();
export type MemberChanges = z.infer<typeof memberChanges>;

export const personView = z.object({ id, firstName: z.string(), lastName: z.string() }).meta({ id: 'Person' });

export const memberSummary = personView
  .extend({
    memberNumber: z.string(),
    email: z.string().nullable(),
    role: z.enum(ROLES),
    staffLevel: z.enum(STAFF_LEVELS).nullable(),
    status: z.enum(MEMBER_STATUSES),
    membershipType: z.string().nullable(),
    photoUrl: z.string().nullable(),
  })
  .meta({ id: 'MemberSummary' });

export const memberView = memberSummary
  .extend({
    phone: z.string().nullable(),
    emergencyContact: z.string().nullable(),
    birthDate: z.string().nullable(),
    joinedOn: z.string().nullable(),
    frozenUntil: z.string().nullable(),
    frozenFrom: z.string().nullable(),
    nextPaymentOn: z.string().nullable(),
    endsOn: z.string().nullable(),
    keyTag: z.string().nullable(),
    trainerId: id.nullable(),
    activated: z.boolean(),
    deleted: z.boolean(),
  })
  .meta({ id: 'Member' });
export type MemberView = z.infer<typeof memberView>;

export const memberSearch = pageQuery.extend({ q: line(100).optional(), status: z.enum(MEMBER_STATUSES).optional() });

export const teamMember = personView.extend({ role: z.enum(ROLES) });

/** What members change for themselves. */
export const ownDetails = details.pick({ firstName: true, lastName: true, phone: true, emergencyContact: true });
export type OwnDetails = z.infer<typeof ownDetails>;

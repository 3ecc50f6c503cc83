import { z } from 'zod';
import { email, id } from '../common/schemas';
import { MEMBER_STATUSES, ROLES, STAFF_LEVELS } from '../members/roles';

export const signInInput = z.object({ email, password: z.string('Enter your password').min(1, 'Enter your password').max(256) });

export const sessionView = z.object({ token: z.string() });

export const meView = z.object({
  id,
  memberNumber: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  email: z.string().nullable(),
  role: z.enum(ROLES),
  staffLevel: z.enum(STAFF_LEVELS).nullable(),
  status: z.enum(MEMBER_STATUSES),
  membershipType: z.string().nullable(),
  trainerId: id.nullable(),
  photoUrl: z.string().nullable(),
});

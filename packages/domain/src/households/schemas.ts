import { z } from 'zod';
import { id } from '../common/schemas';
import { memberSummary } from '../members/schemas';

export const householdMember = memberSummary
  .pick({ id: true, firstName: true, lastName: true, memberNumber: true, status: true, membershipType: true })
  .extend({ dependant: z.boolean(), payer: z.boolean() })
  .meta({ id: 'HouseholdMember' });

export const joinInput = z.object({ memberId: id });
export const PLACES = ['adult', 'payer', 'dependant'] as const;
export const placeInput = z.object({ place: z.enum(PLACES) });

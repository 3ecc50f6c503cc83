export const IMPORT_FIELDS = [
  'memberNumber',
  'firstName',
  'lastName',
  'fullName',
  'email',
  'phone',
  'status',
  'membershipType',
  'joinedOn',
  'birthDate',
  'nextPaymentOn',
  'familyId',
  'amountDue',
  'keyTag',
  'emergencyContact',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const DATE_FIELDS = ['joinedOn', 'birthDate', 'nextPaymentOn'] as const;
export type DateField = (typeof DATE_FIELDS)[number];

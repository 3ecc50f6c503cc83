export const PEOPLE = [
  'anonymous',
  'revoked',
  'owner',
  'otherMember',
  'ownTrainer',
  'otherTrainer',
  'formerTrainer',
  'guardian',
  'housemate',
  'desk',
  'manager',
];
export const ANYONE = PEOPLE;
export const SIGNED_IN = PEOPLE.slice(2);
export const STAFF = ['desk', 'manager'];
export const MANAGER = ['manager'];
export const FAMILY_AND_STAFF = ['owner', 'guardian', ...STAFF];
export const TRAINERS = ['ownTrainer', 'formerTrainer', 'otherTrainer'];

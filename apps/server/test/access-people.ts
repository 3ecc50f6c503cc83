export const PEOPLE = ['anonymous', 'revoked', 'owner', 'otherMember', 'ownTrainer', 'otherTrainer', 'desk', 'manager'];
export const ANYONE = PEOPLE;
export const SIGNED_IN = PEOPLE.slice(2);
export const STAFF = ['desk', 'manager'];
export const MANAGER = ['manager'];
export const OWNER_AND_STAFF = ['owner', ...STAFF];
export const TRAINERS = ['ownTrainer', 'otherTrainer'];

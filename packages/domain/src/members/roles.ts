export const ROLES = ['member', 'trainer', 'staff'] as const;
export const STAFF_LEVELS = ['desk', 'manager'] as const;
export const MEMBER_STATUSES = ['active', 'frozen', 'expired', 'suspended'] as const;

export type Role = (typeof ROLES)[number];
export type StaffLevel = (typeof STAFF_LEVELS)[number];
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

export interface Standing {
  role: Role;
  staffLevel: StaffLevel | null;
}

/** Who may call a route or see a screen. `team` is trainers and staff; `staff` is desk and managers. */
export type Audience = 'signed-in' | 'trainer' | 'team' | 'staff' | 'manager';

export function belongsTo(audience: Audience, { role, staffLevel }: Standing): boolean {
  switch (audience) {
    case 'signed-in':
      return true;
    case 'team':
      return role !== 'member';
    case 'manager':
      return staffLevel === 'manager';
    default:
      return role === audience;
  }
}

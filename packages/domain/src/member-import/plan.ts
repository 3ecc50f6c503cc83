import { groupOf } from '../common/collections';
import { squash } from '../common/sheet';
import { fullName, type Named } from '../format/names';
import type { MemberStatus } from '../members/roles';
import type { ImportRow } from './read-rows';
import type { Rejection } from './schemas';

type Values = Omit<ImportRow, 'line'>;

/** A member as the import sees them. */
export type Imported = { [Key in keyof Values]-?: NonNullable<Values[Key]> | null } & Named & {
    memberNumber: string;
    status: MemberStatus;
  };

export interface Existing extends Imported {
  id: string;
  activated: boolean;
}

export interface Step {
  /** Undefined for a new member. */
  existing: Existing | undefined;
  /** Only what differs. */
  changes: Partial<Imported>;
  result: Imported;
}

const BLANK = {
  keyTag: null,
  email: null,
  phone: null,
  emergencyContact: null,
  status: 'active',
  membershipType: null,
  joinedOn: null,
  birthDate: null,
  nextPaymentOn: null,
  familyId: null,
  openingBalanceCents: 0,
} as const;

const nameKey = ({ firstName, lastName }: Named): string => `${squash(firstName)} ${squash(lastName)}`;

function sharesAName(a: Named, b: Named): boolean {
  return (['firstName', 'lastName'] as const).some(
    (part) => squash(a[part]) !== '' && squash(a[part]) === squash(b[part]),
  );
}

type Person = Named & { email?: string | null | undefined; birthDate?: string | null | undefined };

/** A name with an e-mail address, and a name with a birth date. A name alone is never enough. */
function personKeys(person: Person): string[] {
  return [person.email, person.birthDate].flatMap((detail) => (detail ? `${nameKey(person)} ${detail}` : []));
}

// A parent and child may share a name and an address.
const bornApart = (a: Person, b: Person): boolean => Boolean(a.birthDate && b.birthDate && a.birthDate !== b.birthDate);

function changesTo(existing: Existing | undefined, { line: _, ...values }: ImportRow): Partial<Imported> {
  const differing = Object.entries(values).filter(
    ([key, value]) => value !== undefined && value !== '' && value !== existing?.[key as keyof Values],
  );
  return Object.fromEntries(
    differing.filter(([key]) => !(key === 'email' && existing?.activated) && !(key === 'memberNumber' && existing)),
  );
}

/** Decides each row: a new member, a match, or a rejection. An empty cell never erases what the club already has. */
export function planImport(
  rows: ImportRow[],
  members: Existing[],
  lastNumber: number,
): { steps: Step[]; rejected: Rejection[] } {
  const byNumber = new Map(members.map((member) => [member.memberNumber, member]));
  const byTag = new Map(members.map((member) => [member.keyTag, member]));
  const byPerson = new Map<string, Existing[]>();
  for (const member of members) for (const key of personKeys(member)) groupOf(byPerson, key).push(member);
  const numbersInFile = new Set(rows.map(({ memberNumber }) => memberNumber));
  const seen = new Map<string, ImportRow>();
  let nextNumber = lastNumber;

  function decide(row: ImportRow): Step | string {
    const { memberNumber, keyTag } = row;
    const identified = memberNumber ?? keyTag;
    const tagged = keyTag ? byTag.get(keyTag) : undefined;
    const namesakes = new Set(
      identified
        ? []
        : personKeys(row)
            .flatMap((key) => byPerson.get(key) ?? [])
            .filter((member) => !bornApart(member, row)),
    );
    if (namesakes.size > 1) return 'More than one member has this name and these details. Add the member number.';
    const existing = (memberNumber ? byNumber.get(memberNumber) : undefined) ?? tagged ?? [...namesakes][0];

    const keys = [
      memberNumber && `number ${memberNumber}`,
      keyTag && `tag ${keyTag}`,
      existing?.id,
      ...(identified ? [] : personKeys(row)),
    ].flatMap((key) => key || []);
    const earlier = keys.map((key) => seen.get(key)).find((other) => other && (identified || !bornApart(other, row)));
    if (earlier) return `This ${identified ? 'number' : 'person'} is repeated: it is also on line ${earlier.line}.`;
    if (tagged && tagged !== existing) return `The key tag ${keyTag} belongs to another member.`;
    if (existing && !sharesAName(existing, row))
      return `The number ${identified} belongs to ${fullName(existing)}, a wholly different name.`;
    for (const key of keys) seen.set(key, row);

    const changes = changesTo(existing, row);
    if (existing) return { existing, changes, result: { ...existing, ...changes } };
    if (!memberNumber)
      do nextNumber++;
      while (numbersInFile.has(String(nextNumber)));
    return {
      existing,
      changes,
      result: { ...BLANK, firstName: '', lastName: '', memberNumber: String(nextNumber), ...changes },
    };
  }

  const steps: Step[] = [];
  const rejected: Rejection[] = [];
  for (const row of rows) {
    const outcome = decide(row);
    if (typeof outcome === 'string') rejected.push({ line: row.line, reason: outcome });
    else steps.push(outcome);
  }
  return { steps, rejected };
}

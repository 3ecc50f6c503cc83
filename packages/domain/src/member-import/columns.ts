import { squash } from '../common/sheet';
import { IMPORT_FIELDS, type ImportField } from './fields';

const OWNER = '(member|membership|client|customer|contact|user)?';
const pattern = (source: string): RegExp => new RegExp(`^(${source})$`);

// Where several columns fit a field, the one that fits an earlier pattern wins.
const HEADERS: Record<ImportField, RegExp[]> = {
  memberNumber: [pattern('member(ship)?(number|no|num|nr)'), pattern(`${OWNER}(id|number|no|num|nr|code)`)],
  firstName: [pattern(`${OWNER}(first|given|fore|christian|f)(names?)?`)],
  lastName: [pattern(`${OWNER}((last|sur|l)(name)?|familyname)`)],
  fullName: [pattern('(member|client|customer|contact)?(full)?name|member')],
  email: [pattern(`${OWNER}(primary|main|home)?e?mail(address)?1?`)],
  phone: [
    pattern('(mobile|cell)(phone)?(number|no)?'),
    pattern(`${OWNER}(primary|main|home)?(phone|tel|telephone)(number|no)?1?`),
  ],
  status: [pattern(`(current|account)?${OWNER}status`)],
  membershipType: [
    pattern('(current)?(member|membership)(type|level|plan|category|name)|(current)?(membership|plan)(name)?'),
    pattern('type|level|category'),
  ],
  joinedOn: [
    pattern('(date)?join(ed)?(on|date)?|membersince|dateofjoining|joiningdate'),
    pattern('(current)?(membership)?start(ed)?(date)?|signupdate'),
  ],
  birthDate: [pattern('dob|dateofbirth|birth(date|day)|born')],
  nextPaymentOn: [pattern('next(payment|bill|billing|due|charge)(date|on|due)?')],
  familyId: [pattern('(family|household)(id|number|no|code)?'), pattern('account(id|number|no)?')],
  amountDue: [pattern('(amount|balance|total)(due|owed|owing)|(account|outstanding|opening)?balance')],
  keyTag: [pattern('(keytag|keyfob|fob|barcode|scancode|tag)(id|number|no)?')],
  emergencyContact: [pattern('emergency(contact)?'), pattern('emergency(contact)?(phone|number|phonenumber)')],
};

export function matchColumns(headers: string[]): (ImportField | null)[] {
  const names = headers.map((header) => squash(header.replace(/\(.*\)|\[.*\]/, '')));
  const fields = names.map((): ImportField | null => null);
  for (const field of IMPORT_FIELDS) {
    const index = HEADERS[field]
      .map((wording) => names.findIndex((name, at) => !fields[at] && wording.test(name)))
      .find((at) => at >= 0);
    if (index !== undefined) fields[index] = field;
  }
  return fields;
}

export function countMatches(headers: string[]): number {
  return matchColumns(headers).filter(Boolean).length;
}

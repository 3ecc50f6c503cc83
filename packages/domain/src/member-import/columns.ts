import { IMPORT_FIELDS, type ImportField } from './fields';

/** The file's rows under its header. `line` is where a person finds the row in their editor or spreadsheet. */
export interface Sheet {
  headers: string[];
  rows: SheetRow[];
}

export interface SheetRow {
  line: number;
  cells: string[];
}

/** Letters and digits only, without case or accents, for comparing what people type. */
export function squash(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('#', 'number')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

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

export const ROWS_ABOVE_HEADER = 30;

/** Finds the header under any title rows, and drops empty rows, repeated headers and password columns. */
export function toSheet(rows: SheetRow[]): Sheet | undefined {
  const filled = rows
    .map(({ line, cells }) => ({ line, cells: cells.map((cell) => cell.trim()) }))
    .filter(({ cells }) => cells.some(Boolean));
  const scores = filled
    .slice(0, ROWS_ABOVE_HEADER)
    .map(({ cells }) => countMatches(cells) * 1000 + cells.filter(Boolean).length);
  const at = scores.indexOf(Math.max(...scores));
  const headers = filled[at]?.cells;
  if (!headers) return undefined;
  const secret = headers.map((header) => /passw|passcode|^pwd$|^pin$/.test(squash(header)));
  const kept = (cells: string[]): string[] => cells.filter((_, index) => !secret[index]);
  const body = filled.slice(at + 1).filter(({ cells }) => cells.join() !== headers.join());
  return { headers: kept(headers), rows: body.map(({ line, cells }) => ({ line, cells: kept(cells) })) };
}

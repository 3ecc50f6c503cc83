import { groupBy } from '../common/collections';
import { email, prose } from '../common/schemas';
import { type Sheet, type SheetRow, squash } from '../common/sheet';
import { readCents } from '../format/money';
import { fullName, type Named } from '../format/names';
import { toMemberNumber } from '../members/member-number';
import type { MemberStatus } from '../members/roles';
import { type DateOrder, orderOf, readDate } from '../time/typed-date';
import { cleanCell, cleanId, splitName, statusOf } from './cell-values';
import { matchColumns } from './columns';
import { DATE_FIELDS, type DateField, type ImportField } from './fields';
import type { ImportOptions, ImportPreview } from './schemas';

/** A row's values. One that the row leaves empty is undefined. */
export interface ImportRow extends Named {
  line: number;
  memberNumber?: string | undefined;
  keyTag?: string | undefined;
  email?: string | undefined;
  phone?: string | undefined;
  emergencyContact?: string | undefined;
  status?: MemberStatus | undefined;
  membershipType?: string | undefined;
  joinedOn?: string | undefined;
  birthDate?: string | undefined;
  nextPaymentOn?: string | undefined;
  familyId?: string | undefined;
  openingBalanceCents?: number | undefined;
}

export type Reading = Pick<ImportPreview, 'columns' | 'statuses' | 'dates' | 'problem' | 'rejected'> & {
  rows: ImportRow[];
};

const MOST_STATUS_WORDS = 200;
const SPREADSHEET_ERROR = /^(#[A-Z/0]+[!?]|#{3,}|NaN)$/;
const cellText = prose(200);

class BadRow {
  constructor(readonly reason: string) {}
}

function reject(reason: string): never {
  throw new BadRow(reason);
}

function findProblem(fields: (ImportField | null)[], dates: Reading['dates']): string | null {
  if (!fields.some((field) => field === 'firstName' || field === 'lastName' || field === 'fullName')) {
    return 'No column holds names. Name one “First name” or “Last name”, or match it by hand.';
  }
  const open = dates.find(({ order }) => !order);
  return open
    ? `The column “${open.header}” does not show whether the day or the month comes first, as in ${open.example}. Choose the order.`
    : null;
}

/** Turns cells into values, by the file's own evidence and staff's corrections. */
export function readRows({ headers, rows }: Sheet, options: ImportOptions, thisYear: number): Reading {
  const fields = options.columns ?? matchColumns(headers);
  const cellOf = ({ cells }: SheetRow, field: ImportField): string => cleanCell(cells[fields.indexOf(field)] ?? '');
  const headerOf = (field: ImportField): string => headers[fields.indexOf(field)] ?? '';
  const columns = headers.map((header, index) => ({
    header,
    field: fields[index] ?? null,
    example: rows.find(({ cells }) => cells[index])?.cells[index] ?? '',
  }));

  const chosen = new Map(options.statuses?.map(({ word, status }) => [squash(word), status]));
  const words = groupBy(fields.includes('status') ? rows.map((row) => cellOf(row, 'status')) : [], squash);
  const statuses = new Map(
    [...words].map(([key, [word = '', ...more]]) => [
      key,
      { word, count: more.length + 1, status: chosen.has(key) ? (chosen.get(key) ?? null) : statusOf(word) },
    ]),
  );

  const dates: Reading['dates'] = [];
  const orders = new Map<DateField, DateOrder | undefined>();
  for (const field of DATE_FIELDS) {
    const values = rows.map((row) => cellOf(row, field)).filter(Boolean);
    const proven = orderOf(values);
    const order = proven === 'unclear' ? options.dateOrders?.[field] : proven;
    orders.set(field, order);
    if (proven === 'unclear')
      dates.push({
        field,
        header: headerOf(field),
        example: values.find((value) => orderOf([value]) === 'unclear') ?? values[0] ?? '',
        order: order ?? null,
      });
  }

  function readRow(row: SheetRow): ImportRow {
    const text = (field: ImportField): string | undefined => {
      const cell = cellOf(row, field);
      if (SPREADSHEET_ERROR.test(cell)) reject(`“${headerOf(field)}” holds the spreadsheet error ${cell}.`);
      if (cell && (!cellText.safeParse(cell).success || /\p{Cc}/u.test(cell)))
        reject(`“${headerOf(field)}” is too long or has unreadable characters.`);
      return cell || undefined;
    };
    const value = <T>(field: ImportField, kind: string, read: (cell: string) => T | undefined): T | undefined => {
      const cell = text(field);
      return cell === undefined
        ? undefined
        : (read(cell.normalize('NFKC')) ?? reject(`“${cell}” in “${headerOf(field)}” is not ${kind}.`));
    };
    const date = (field: DateField) =>
      value(field, 'a real date', (cell) =>
        readDate(cell, orders.get(field) ?? 'month-first', thisYear + (field === 'birthDate' ? 0 : 5)),
      );
    const identifier = (field: ImportField) =>
      value(field, 'whole: a spreadsheet has rounded it', (cell) =>
        /^\d([.,]\d+)?e\+\d+$/i.test(cell) ? undefined : cleanId(cell),
      );

    if (row.cells.slice(headers.length).some(Boolean))
      reject('The row has more cells than the header, so its columns may have shifted.');
    const given = { firstName: text('firstName') ?? '', lastName: text('lastName') ?? '' };
    const name = fullName(given) ? given : splitName(text('fullName') ?? reject('The row has no name.'));
    const word = statuses.get(squash(cellOf(row, 'status')));
    if (word?.status === null)
      reject(word.word ? `The status “${cellOf(row, 'status')}” is not known.` : 'The status is empty.');
    const number = identifier('memberNumber');
    const memberNumber = number && toMemberNumber(number);
    return {
      line: row.line,
      ...name,
      memberNumber,
      keyTag: (identifier('keyTag') ?? (memberNumber ? undefined : number))?.toUpperCase(),
      email: value('email', 'an e-mail address', (cell) => email.safeParse(cell).data),
      phone: identifier('phone') && text('phone'),
      emergencyContact: text('emergencyContact'),
      status: word?.status ?? undefined,
      membershipType: text('membershipType'),
      joinedOn: date('joinedOn'),
      birthDate: date('birthDate'),
      nextPaymentOn: date('nextPaymentOn'),
      familyId: identifier('familyId'),
      openingBalanceCents: value('amountDue', 'an amount in dollars', readCents),
    };
  }

  const reading: Reading = {
    columns,
    statuses: [...statuses.values()].slice(0, MOST_STATUS_WORDS),
    dates,
    problem: findProblem(fields, dates),
    rows: [],
    rejected: [],
  };
  for (const row of reading.problem ? [] : rows) {
    try {
      reading.rows.push(readRow(row));
    } catch (thrown) {
      if (!(thrown instanceof BadRow)) throw thrown;
      reading.rejected.push({ line: row.line, reason: thrown.reason });
    }
  }
  return reading;
}

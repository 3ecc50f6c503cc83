import { readFile } from 'node:fs/promises';
import { type Sheet, squash } from '@club/domain/common/sheet';
import { matchColumns } from '@club/domain/member-import/columns';
import { DATE_FIELDS, IMPORT_FIELDS } from '@club/domain/member-import/fields';
import { type ImportOptions, importReport } from '@club/domain/member-import/schemas';
import { MEMBER_STATUSES } from '@club/domain/members/roles';
import type { DateOrder } from '@club/domain/time/typed-date';
import { contextOf } from '../core/club/current-club';
import type { ConfigOptions } from '../core/config';
import { OperatorError } from '../core/errors';
import { importMembers, type Planned, planMembers, readSheet, stepsIn } from '../features/member-import/public';
import { withApp } from './with-app';

interface Flags extends ConfigOptions {
  dryRun?: boolean;
  json?: boolean;
  dates?: DateOrder;
  status?: string[];
  column?: string[];
}

function readPairs<Value extends string>(
  flag: string,
  pairs: string[],
  allowed: readonly Value[],
): [string, Value | null][] {
  return pairs.map((pair) => {
    const [, name, wanted] = /^(.*)=(\w*)$/.exec(pair) ?? [];
    const value = allowed.find((candidate) => candidate === wanted) ?? null;
    if (name === undefined || (wanted && !value))
      throw new OperatorError(`${flag} ${pair} must end in = and one of: ${allowed.join(', ')}.`);
    return [name, value];
  });
}

function optionsOf({ headers }: Sheet, { dates, status = [], column = [] }: Flags): ImportOptions {
  let columns = matchColumns(headers);
  for (const [header, field] of readPairs('--column', column, IMPORT_FIELDS)) {
    const index = headers.findIndex((candidate) => squash(candidate) === squash(header));
    if (index < 0) throw new OperatorError(`The file has no column “${header}”.`);
    columns = columns.map((current, at) => (at === index ? field : current === field ? null : current));
  }
  return {
    columns,
    statuses: readPairs('--status', status, MEMBER_STATUSES).map(([word, meaning]) => ({ word, status: meaning })),
    dateOrders: Object.fromEntries(DATE_FIELDS.map((field) => [field, dates])),
  };
}

function asJson(planned: Planned): string {
  const members = planned.parts
    .flatMap(stepsIn)
    .map(({ result: { memberNumber, firstName, lastName, email, phone, status, membershipType, joinedOn } }) => ({
      memberNumber,
      firstName,
      lastName,
      email,
      phone,
      status,
      membershipType,
      joinedOn,
    }));
  return JSON.stringify({ ...importReport.parse(planned), members }, null, 2);
}

function asText({ columns, statuses, created, updated, unchanged, rejected }: Planned, dryRun = false): string {
  return [
    ...columns.map(({ header, field }) => `Column ${header}: ${field ?? 'ignored'}`),
    ...statuses.map(({ word, count, status }) => `Status ${word || '(empty)'} (${count}): ${status ?? 'not known'}`),
    ...rejected.map(({ line, reason }) => `Line ${line}: ${reason}`),
    `${dryRun ? 'Dry run, nothing was changed: ' : ''}${created} created, ${updated} updated, ${unchanged} unchanged, ${rejected.length} rejected.`,
  ].join('\n');
}

export async function importMembersCommand(file: string, flags: Flags): Promise<void> {
  const sheet = await readSheet(await readFile(file));
  const options = optionsOf(sheet, flags);
  await withApp(flags, async (app) => {
    const ctx = await contextOf(app);
    const planned = await planMembers(ctx, JSON.stringify(sheet), options);
    if (planned.problem) throw new OperatorError(`${planned.problem} See --dates and --column in --help.`);
    if (!flags.dryRun)
      await importMembers(ctx, planned, (fraction) => console.error(`Importing… ${Math.round(fraction * 100)}%`));
    console.log(flags.json ? asJson(planned) : asText(planned, flags.dryRun));
  });
}

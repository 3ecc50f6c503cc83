import { chunks } from '@club/domain/common/collections';
import { planImport, type Step } from '@club/domain/member-import/plan';
import { readRows } from '@club/domain/member-import/read-rows';
import type { ImportOptions, ImportPreview } from '@club/domain/member-import/schemas';
import { normalisePhone } from '../../core/phone';

export const AT_A_TIME = 500;

/** Long lists go between threads as JSON, which costs the receiver nothing until it reads a part. */
export interface Planned extends ImportPreview {
  parts: string[];
}

interface ClubFacts {
  membersJson: string;
  lastNumber: number;
  thisYear: number;
}

export const stepsIn = (part: string): Step[] => JSON.parse(part);
export const differs = ({ changes }: Step): boolean => Object.keys(changes).length > 0;

export function planSheet(sheetJson: string, options: ImportOptions, club: ClubFacts): Planned {
  const { rows, ...reading } = readRows(JSON.parse(sheetJson), options, club.thisYear);
  for (const row of rows) row.phone &&= normalisePhone(row.phone);
  const { steps, rejected } = planImport(rows, JSON.parse(club.membersJson), club.lastNumber);
  const created = steps.filter(({ existing }) => !existing).length;
  const updated = steps.filter((step) => step.existing && differs(step)).length;
  return {
    ...reading,
    parts: chunks(steps, AT_A_TIME).map((part) => JSON.stringify(part)),
    created,
    updated,
    unchanged: steps.length - created - updated,
    rejected: [...reading.rejected, ...rejected].sort((a, b) => a.line - b.line),
  };
}

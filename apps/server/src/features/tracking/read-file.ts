import { historyColumns } from '@club/domain/tracking/history-columns';
import { type History, readHistory } from '@club/domain/tracking/history-file';
import type { Unit } from '@club/domain/tracking/units';
import { checkedSheet, readDelimited } from '../../core/files/delimited';

const countKnown = (headers: string[]): number => historyColumns(headers).size;

export function readHistoryFile(file: Uint8Array, unit: Unit | undefined, thisYear: number): History {
  const sheet = checkedSheet(readDelimited(Buffer.from(file), countKnown), countKnown, 'workouts');
  return readHistory(sheet, unit, thisYear);
}

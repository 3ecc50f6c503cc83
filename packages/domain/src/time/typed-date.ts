import { plainDate } from '../common/schemas';
import { MONTHS } from '../format/time';
import { addDays } from './plain-date';

export const DATE_ORDERS = ['month-first', 'day-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const NUMERIC = /^(\d{1,2})[./ -]+(\d{1,2})[./ -]+(\d{4}|\d{2})$/;
const YEAR_FIRST = /^(\d{4})[./ -]+(\d{1,2})[./ -]+(\d{1,2})$|^(\d{4})(\d{2})(\d{2})$/;
const SPREADSHEET_EPOCH = '1899-12-30';

const withoutTime = (text: string): string => text.replace(/(T|,?\s+)\d{1,2}:\d{2}.*$/, '');

/** The order that a column's values prove. It is 'unclear' when order matters and they prove neither, or both. */
export function orderOf(values: string[]): DateOrder | 'unclear' {
  const pairs = values.flatMap((value) => {
    const [, first, second] = NUMERIC.exec(withoutTime(value)) ?? [];
    return first === undefined || Number(first) === Number(second) ? [] : [[Number(first), Number(second)] as const];
  });
  const dayFirst = pairs.some(([first, second]) => first > 12 && second <= 12);
  const monthFirst = pairs.some(([first, second]) => second > 12 && first <= 12);
  if (pairs.length > 0 && dayFirst === monthFirst) return 'unclear';
  return dayFirst ? 'day-first' : 'month-first';
}

function partsOf(text: string, order: DateOrder): (string | number | undefined)[] {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return yearFirst.slice(1).filter(Boolean);
  const [, first, second, year] = NUMERIC.exec(text) ?? [];
  if (year) return order === 'day-first' ? [year, second, first] : [year, first, second];
  const words: string[] = text.toLowerCase().match(/[a-z]{3,}/g) ?? [];
  const month = MONTHS.findIndex((name) => words.some((word) => name.toLowerCase().startsWith(word))) + 1;
  const [a, b, more] = text.match(/\d+/g) ?? [];
  if (more) return [];
  return a?.length === 4 ? [a, month, b] : [b, month, a];
}

/** A plain date, or undefined when the text is not a real one. A two-digit year is the last such year up to `latestYear`. */
export function readDate(cell: string, order: DateOrder, latestYear: number): string | undefined {
  if (/^\d{5}(\.\d+)?$/.test(cell)) return addDays(SPREADSHEET_EPOCH, Math.floor(Number(cell)));
  const [year, month, day] = partsOf(withoutTime(cell), order).map(String);
  const fullYear = year?.length === 2 ? latestYear - ((latestYear - Number(year)) % 100) : year;
  return plainDate.safeParse(`${fullYear}-${month?.padStart(2, '0')}-${day?.padStart(2, '0')}`).data;
}

import { formatMoney } from '../format/money';
import type { Plan } from './schemas';

const PERIODS = { 1: 'a month', 3: 'a quarter', 6: 'every 6 months', 12: 'a year' };

/** "$169.00 a month per household" */
export function describePrice({ priceCents, periodMonths, perHousehold }: Omit<Plan, 'id' | 'name'>): string {
  return `${formatMoney(priceCents)} ${PERIODS[periodMonths]}${perHousehold ? ' per household' : ''}`;
}

import type { ReportName } from '@club/domain/reports/schemas';

/** `about` says how to read the chart and the table. A report that is `asOfToday` takes no dates. */
export const REPORTS: Record<ReportName, { title: string; about: string; asOfToday?: true }> = {
  visits: { title: 'Visits', about: 'Allowed check-ins by weekday, and by hour below. A repeated scan is one visit.' },
  classes: {
    title: 'Classes',
    about: 'The fullest first. No-shows count only where a roster was submitted.',
  },
  courts: { title: 'Court use', about: 'How much of each hour members had reserved, over all the days chosen.' },
  revenue: { title: 'Revenue', about: 'Dollars paid, less refunds. Test payments are left out.' },
  owed: { title: 'Money owed', about: 'By when it was billed.', asOfToday: true },
  joins: { title: 'Joins and leaves', about: 'The chart is the net change in each month.' },
  absent: {
    title: 'Stopped coming',
    about: 'By when they last came. Those who stopped most recently are listed first.',
  },
  members: {
    title: 'Member export',
    about: 'The export imports back unchanged, so you can edit it in a spreadsheet.',
    asOfToday: true,
  },
};

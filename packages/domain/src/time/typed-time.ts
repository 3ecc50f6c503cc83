import { timeAt } from './plain-date';

/** "6:30 pm", "6pm", "1830" or "18:30" as "18:30". */
export function readTime(text: string): string | undefined {
  const [, hours, minutes = '00', half] = /^(\d{1,2})(?:[:.]?([0-5]\d))?\s*(?:([ap])\.?m?\.?)?$/i.exec(text) ?? [];
  const hour = Number(hours);
  if (hours === undefined || hour > (half ? 12 : 24) || (hour === 24 && minutes !== '00')) return undefined;
  return timeAt((half ? (hour % 12) + (half.toLowerCase() === 'p' ? 12 : 0) : hour) * 60 + Number(minutes));
}

import { plainDigits } from '@wedding/contract';

/** Reads "7:30 pm", "7pm", "19:30" or "1930" as HH:mm. A bare "7:30" could be either, so it is not read. */
export function parseTime(typed: string) {
  const parts = /^(\d{1,2}?)(?:[:.h ]?([0-5]\d))? ?(?:([ap])\.? ?m?\.?)?$/i.exec(plainDigits(typed));
  const [, hour = '', minute, half] = parts ?? [];
  const isValid = half ? Number(hour) >= 1 && Number(hour) <= 12 : /^([01]\d|2[0-3]|0)$/.test(hour) && minute;
  if (!isValid) return undefined;
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  return `${String(hours).padStart(2, '0')}:${minute ?? '00'}`;
}

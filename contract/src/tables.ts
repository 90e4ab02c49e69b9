import { z } from 'zod';
import { line, wholeNumber } from './fields';
import { limits } from './limits';

const seats = wholeNumber('Seats', limits.tableSeats);

export const newTable = z.object({ label: line('Label', limits.tableLabel), seats });
export type NewTable = z.infer<typeof newTable>;

export const tableBatch = z.object({ count: wholeNumber('Number of tables', limits.tablesPerEvent), seats });
export type TableBatch = z.infer<typeof tableBatch>;

export const diningTable = z.object({
  id: z.string(),
  eventId: z.string(),
  label: z.string(),
  seats: z.number(),
  seatsFree: z.number(),
});
export type DiningTable = z.infer<typeof diningTable>;

/** The capacity rule. An exact fit is allowed. */
export const fits = (partySize: number, table: Pick<DiningTable, 'seatsFree'>) =>
  partySize <= table.seatsFree;

/** A bare "7" or "B2" reads as "Table 7" or "Table B2"; "Garden table" is left alone. */
export const tableName = (label: string) => (/^[A-Z]?\d*[A-Z]?$/i.test(label) ? `Table ${label}` : label);

import { limits, tableName, type DiningTable, type NewTable, type TableBatch } from '@wedding/contract';
import { changeWithinEvent } from '../events/lock';
import { readEvent } from '../events/queries';
import type { Database } from '../platform/database';
import { naturalOrder } from '../platform/naturalOrder';
import { found, refuseAbove, Refusal } from '../platform/refusal';
import { newId } from '../platform/stamps';
import { checkAccess, type Actor } from '../weddings/access';
import type { WeddingChange } from '../weddings/lock';
import { findTable, selectTables } from './queries';
import { resetRequestLists } from './requestList';
import { tellOfNewLabel } from './telling';

// As guests read it, so that "7" meets "Table 7", and through upper case, so that "Straße" meets "STRASSE".
const keyOf = (label: string) => tableName(label).toUpperCase().toLowerCase();

async function labelKeys({ db }: WeddingChange, eventId: string) {
  const rows = await db
    .selectFrom('diningTables')
    .select('labelKey')
    .where('eventId', '=', eventId)
    .execute();
  return new Set(rows.map((row) => row.labelKey));
}

async function insertTables(change: WeddingChange, eventId: string, taken: Set<string>, tables: NewTable[]) {
  refuseAbove(limits.tablesPerEvent, taken.size + tables.length, 'tables at an event');
  const rows = tables.map((table) => ({ ...table, id: newId(), eventId, labelKey: keyOf(table.label) }));
  if (rows.some((row) => taken.has(row.labelKey))) throw new Refusal('label_taken');
  await change.db.insertInto('diningTables').values(rows).execute();
  return rows.map((row): DiningTable => ({ ...row, seatsFree: row.seats }));
}

/** The tables of one event, or of them all. */
export async function listTables({ read }: Database, actor: Actor, eventId?: string) {
  await checkAccess(read, actor, 'member');
  let query = selectTables(read)
    .innerJoin('events', 'events.id', 't.eventId')
    .where('events.weddingId', '=', actor.weddingId);
  if (eventId) {
    await readEvent(read, actor.weddingId, eventId);
    query = query.where('t.eventId', '=', eventId);
  }
  return (await query.execute()).sort((a, b) => naturalOrder(a.label, b.label));
}

export const createTable = (database: Database, actor: Actor, eventId: string, table: NewTable) =>
  changeWithinEvent(database, actor, eventId, 'tables', async (change) => {
    const [created] = await insertTables(change, eventId, await labelKeys(change, eventId), [table]);
    return found(created);
  });

/** The new tables are numbered on from the highest number in use. */
export const createTableBatch = (
  database: Database,
  actor: Actor,
  eventId: string,
  { count, seats }: TableBatch,
) =>
  changeWithinEvent(database, actor, eventId, 'tables', async (change) => {
    const taken = await labelKeys(change, eventId);
    const highest = Math.max(0, ...[...taken].map((key) => Number(/^table (\d{1,9})$/.exec(key)?.[1] ?? 0)));
    const tables = Array.from({ length: count }, (_, index) => ({
      label: String(highest + index + 1),
      seats,
    }));
    return insertTables(change, eventId, taken, tables);
  });

interface TableAddress {
  eventId: string;
  tableId: string;
}

export const updateTable = (
  database: Database,
  actor: Actor,
  { eventId, tableId }: TableAddress,
  changes: Partial<NewTable>,
) =>
  changeWithinEvent(database, actor, eventId, 'tables', async (change): Promise<DiningTable> => {
    const table = found(await findTable(change.db, { eventId, tableId }));
    const { label = table.label, seats = table.seats } = changes;
    const seatsFree = table.seatsFree + seats - table.seats;
    if (seatsFree < 0) throw new Refusal('seats_in_use');

    const labelKey = keyOf(label);
    if (labelKey !== keyOf(table.label) && (await labelKeys(change, eventId)).has(labelKey)) {
      throw new Refusal('label_taken');
    }
    await change.db
      .updateTable('diningTables')
      .set({ label, labelKey, seats })
      .where('id', '=', tableId)
      .execute();
    if (label !== table.label) await resetRequestLists(change);
    if (labelKey !== keyOf(table.label)) await tellOfNewLabel(change, tableId, label);
    return { ...table, label, seats, seatsFree };
  });

export const deleteTable = (database: Database, actor: Actor, { eventId, tableId }: TableAddress) =>
  changeWithinEvent(database, actor, eventId, 'tables', async (change) => {
    const table = found(await findTable(change.db, { eventId, tableId }));
    if (table.seatsFree < table.seats) throw new Refusal('table_in_use');
    await change.db.deleteFrom('diningTables').where('id', '=', tableId).execute();
    await resetRequestLists(change);
  });

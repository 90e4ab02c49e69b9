import { fits, type DiningTable, type Reservation } from '@wedding/contract';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

export interface SeatedTable extends DiningTable {
  parties: Reservation[];
}

export const headcount = (parties: Reservation[]) => sumBy(parties, 'partySize');

/** Tables with their parties, and free seats as of the same list that the screen shows. */
export function seatTables(tables: DiningTable[], requests: Reservation[]): SeatedTable[] {
  const byTable = groupBy(requests, 'tableId');
  return tables.map((table) => {
    const parties = byTable[table.id] ?? [];
    return { ...table, parties, seatsFree: table.seats - headcount(parties) };
  });
}

/** For each event, the table with the most free seats. A party that does not fit there fits nowhere. */
export function roomiestTables(tables: DiningTable[]) {
  const roomiest = new Map<string, DiningTable>();
  for (const table of tables) {
    if (table.seatsFree > (roomiest.get(table.eventId)?.seatsFree ?? -1)) roomiest.set(table.eventId, table);
  }
  return roomiest;
}

/**
 * The tables to offer: the best fit (fewest seats left over), then the preferred one so that it is in
 * sight, then the others that fit, then those that do not.
 */
export function rankTables(party: Reservation, tables: DiningTable[]) {
  const others = tables.filter(({ id, eventId }) => eventId === party.eventId && id !== party.tableId);
  const [bestFit, ...rest] = others
    .filter((table) => fits(party.partySize, table))
    .sort((a, b) => a.seatsFree - b.seatsFree);
  const tooSmall = others.filter((table) => !fits(party.partySize, table));
  const preferred = rest.find(({ id }) => id === party.preferredTableId);
  const ranked = [bestFit, preferred, ...rest.filter((table) => table !== preferred), ...tooSmall];
  return {
    orderedIds: ranked.flatMap((table) => table?.id ?? []),
    bestFitId: bestFit?.id,
    suggestedId: (preferred ?? bestFit)?.id,
  };
}

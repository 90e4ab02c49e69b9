import { stringify } from 'csv-stringify/sync';
import { readEvent } from '../events/queries';
import type { Database } from '../platform/database';
import { naturalOrder } from '../platform/naturalOrder';
import { checkAccess, type Actor } from '../weddings/access';
import { isActiveRow, selectWithGuests } from './queries';

export async function seatingCsv({ read }: Database, actor: Actor, eventId: string) {
  await checkAccess(read, actor, 'manager');
  await readEvent(read, actor.weddingId, eventId);
  const parties = await selectWithGuests(read)
    .where('r.eventId', '=', eventId)
    .where(isActiveRow)
    .where('r.status', '=', 'confirmed')
    .execute();

  const rows = parties
    .sort(
      (a, b) => naturalOrder(a.tableLabel ?? '', b.tableLabel ?? '') || naturalOrder(a.lastName, b.lastName),
    )
    .map((party) => [
      party.tableLabel,
      party.firstName,
      party.lastName,
      party.partySize,
      party.phone,
      party.preferenceNote,
    ]);

  // Excel needs the byte order mark to read UTF-8. Where it splits on semicolons, quotes keep a cell whole.
  return stringify([['Table', 'First name', 'Last name', 'Party size', 'Phone', 'Note'], ...rows], {
    bom: true,
    escape_formulas: true,
    quoted_match: /[;\t\r\n]/,
    record_delimiter: 'windows',
  });
}

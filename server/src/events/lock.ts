import type { Topic } from '@wedding/contract';
import type { Database } from '../platform/database';
import type { Actor } from '../weddings/access';
import { announceChange, changeWedding, type WeddingChange } from '../weddings/lock';
import { readEvent } from './queries';

/** A manager's change to something that belongs to an event, which cannot be deleted meanwhile. */
export const changeWithinEvent = <Result>(
  database: Database,
  actor: Actor,
  eventId: string,
  topic: Topic,
  work: (change: WeddingChange) => Promise<Result>,
) =>
  changeWedding(database, actor, 'manager', async (change) => {
    await readEvent(change.db, actor.weddingId, eventId);
    announceChange(change, topic);
    return work(change);
  });

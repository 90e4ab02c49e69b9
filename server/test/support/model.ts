// The reservation rules, written apart from the server's own and as plainly as they can be.

export interface Party {
  id: string;
  guest: number;
  size: number;
  status: 'pending' | 'confirmed' | 'rejected' | 'cancelled';
  table: string | null;
}

export type Command =
  | { action: 'accept'; tableId: string }
  | { action: 'reject'; from?: 'confirmed'; reason?: string }
  | { action: 'move'; fromTableId: string; tableId: string }
  | { action: 'cancel' };

const isActive = ({ status }: Party) => status === 'pending' || status === 'confirmed';

/** Each method gives the HTTP status that the server should answer with. */
export class Model {
  parties: Party[] = [];
  seats = new Map<string, number>();
  /** What each guest has been told, and the manager, oldest first. */
  toldGuests: string[][];
  toldManager: string[] = [];

  constructor(guests: number) {
    this.toldGuests = Array.from({ length: guests }, () => []);
  }

  seated = (table: string) =>
    this.parties.filter((party) => party.table === table).reduce((sum, party) => sum + party.size, 0);

  activeOf = (guest: number) => this.parties.find((party) => party.guest === guest && isActive(party));

  ask(guest: number, size: number, id: string) {
    if (this.activeOf(guest)) return 409;
    this.parties.push({ id, guest, size, status: 'pending', table: null });
    this.toldManager.push(`requested ${id}`);
    return 201;
  }

  command(party: Party | undefined, command: Command) {
    if (!party) return 404;
    if (command.action === 'cancel') {
      if (!isActive(party)) return 409;
      Object.assign(party, { status: 'cancelled', table: null });
      this.toldManager.push(`cancelled ${party.id}`);
    } else if (command.action === 'reject') {
      if (party.status !== (command.from ?? 'pending')) return 409;
      Object.assign(party, { status: 'rejected', table: null });
      this.toldGuests[party.guest].push(`rejected ${party.id}`);
    } else {
      const moving = command.action === 'move';
      if (moving ? party.table !== command.fromTableId : party.status !== 'pending') return 409;
      if (this.seated(command.tableId) + party.size > (this.seats.get(command.tableId) ?? 0)) return 422;
      Object.assign(party, { status: 'confirmed', table: command.tableId });
      this.toldGuests[party.guest].push(`${moving ? 'moved' : 'confirmed'} ${party.id}`);
    }
    return 200;
  }

  resize(table: string, seats: number) {
    if (seats < this.seated(table)) return 422;
    this.seats.set(table, seats);
    return 200;
  }

  deleteTable(table: string) {
    if (this.seated(table) > 0) return 409;
    this.seats.delete(table);
    return 204;
  }

  leave(guest: number) {
    this.command(this.activeOf(guest), { action: 'cancel' });
    this.toldGuests[guest] = [];
    return 204;
  }

  deleteEvent() {
    const removed = this.parties.filter(({ status }) => status === 'pending').map(({ id }) => id);
    this.parties = this.parties.filter(({ id }) => !removed.includes(id));
    this.toldManager = this.toldManager.filter((told) => !removed.some((id) => told.endsWith(id)));
    this.toldGuests.forEach((told, guest) => {
      const seated = this.activeOf(guest);
      if (seated) Object.assign(seated, { status: 'cancelled', table: null });
      told.push(`event_deleted ${seated?.id ?? null}`);
    });
    this.seats.clear();
    return 204;
  }
}

import type { Reservation, ReservationCommand } from '@wedding/contract';
import { useState } from 'react';
import { Refused } from '../api/failure';
import { sendCommand } from '../stores/reservations';

/** Sends one command for a reservation. `winner` is set when someone else decided first. */
export function useCommand({ id }: Reservation, onDone: (result: Reservation) => void) {
  const [checking, setChecking] = useState(false);
  const [winner, setWinner] = useState<Reservation>();

  async function send(command: ReservationCommand) {
    try {
      onDone(await sendCommand(id, command, () => setChecking(true)));
    } catch (error) {
      if (error instanceof Refused && error.body.code === 'already_decided')
        setWinner(error.body.reservation);
      throw error;
    } finally {
      setChecking(false);
    }
  }

  return { send, checking, winner };
}

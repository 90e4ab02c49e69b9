export const statuses = ['pending', 'confirmed', 'rejected', 'cancelled'] as const;
export type Status = (typeof statuses)[number];

/** A guest holds at most one reservation in these states for an event. */
export const activeStatuses = ['pending', 'confirmed'] as const satisfies Status[];
export const isActive = (status: Status) => status === 'pending' || status === 'confirmed';

/**
 * Every change that a reservation can undergo. A command names the state it acts on, so one sent from a
 * stale screen finds another state and loses: the first decision wins.
 */
export const transitions = {
  accept: { by: 'manager', from: ['pending'], to: 'confirmed' },
  reject: { by: 'manager', from: ['pending'], to: 'rejected' },
  unseat: { by: 'manager', from: ['confirmed'], to: 'rejected' },
  move: { by: 'manager', from: ['confirmed'], to: 'confirmed' },
  cancel: { by: 'guest', from: activeStatuses, to: 'cancelled' },
} as const satisfies Record<string, { by: 'manager' | 'guest'; from: readonly Status[]; to: Status }>;

interface Step {
  action: 'accept' | 'reject' | 'move' | 'cancel';
  from?: Status;
  fromTableId?: string;
}

/** On the wire, unseating is a reject that names the confirmed state. */
export const transitionName = ({ action, from }: Step) =>
  action === 'reject' && from === 'confirmed' ? 'unseat' : action;

export const transitionOf = (step: Step) => transitions[transitionName(step)];

/** False when someone else got there first. */
export const stillApplies = (step: Step, current: { status: Status; tableId: string | null }) =>
  transitionOf(step).from.some((status) => status === current.status) &&
  (step.action !== 'move' || step.fromTableId === current.tableId);

import type { Member, NewWedding, Role, TimezoneChoice, Wedding } from '@wedding/contract';
import { createContext, useContext } from 'react';
import * as api from '../api/weddings';
import { forgetEntries } from './cache';
import { readOf, showDeleted, showSaved } from './reads';
import { openWedding } from './session';

export const timezonesRead = () => readOf<TimezoneChoice[]>({ key: 'timezones', fetch: api.fetchTimezones });

export const weddingsRead = () =>
  readOf<Wedding[]>({ key: 'weddings', topic: 'weddings', fetch: api.fetchWeddings });

export const membersRead = (weddingId: string) =>
  readOf<Member[]>({
    key: `${weddingId}/members`,
    topic: 'members',
    weddingId,
    managersOnly: true,
    fetch: () => api.fetchMembers(weddingId),
  });

/** What a role allowed the device to keep goes when the role does. */
export const forgetWhatIsOutOfReach = (weddings: Wedding[]) =>
  forgetEntries(({ weddingId, managersOnly }) => {
    const role = weddings.find(({ id }) => id === weddingId)?.role;
    return weddingId !== undefined && (!role || (managersOnly === true && role !== 'manager'));
  });

export const OpenWedding = createContext<Wedding | undefined>(undefined);

/** For screens that exist only while a wedding is open. */
export function useWedding() {
  const wedding = useContext(OpenWedding);
  if (!wedding) throw new Error('No wedding is open.');
  return wedding;
}

function enter(wedding: Wedding, justCreated: boolean) {
  showSaved(weddingsRead(), wedding);
  openWedding(wedding.id, justCreated);
}

export const createWedding = async (wedding: NewWedding) => enter(await api.createWedding(wedding), true);
export const joinWedding = async (code: string) => enter(await api.joinWedding(code), false);

export const replaceJoinCode = async (weddingId: string) =>
  showSaved(weddingsRead(), await api.replaceJoinCode(weddingId));

export async function leaveWedding(weddingId: string, userId: string) {
  await api.removeMember(weddingId, userId);
  openWedding(undefined);
  showDeleted(weddingsRead(), weddingId);
}

export async function removeMember(weddingId: string, userId: string) {
  await api.removeMember(weddingId, userId);
  membersRead(weddingId).edit((members) => members.filter((member) => member.userId !== userId));
}

export async function setRole(weddingId: string, userId: string, role: Role) {
  const saved = await api.setRole(weddingId, userId, role);
  membersRead(weddingId).edit((members) =>
    members.map((member) => (member.userId === userId ? saved : member)),
  );
  void weddingsRead().refresh();
}

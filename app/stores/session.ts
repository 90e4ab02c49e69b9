import type { Credentials, Names, Registration, Session, User } from '@wedding/contract';
import { create } from 'zustand';
import * as api from '../api/accounts';
import { callAs } from '../api/client';
import { deleteSecret, readSecret, saveSecret } from '../device/secrets';
import { toast } from '../device/toast';
import { clearUserStorage, userStorage } from '../device/userStorage';
import { t } from '../i18n';
import { closeCache, openCache } from './cache';
import { checkConnection, markOnline } from './connection';
import { goLive } from './live';
import { openInbox } from './notices';
import { closeReads, readOf } from './reads';
import { discardUploads, openUploads } from './uploads';

interface SessionState {
  userId?: string;
  /** The wedding that is open. It is opened again after a restart. */
  weddingId?: string;
  /** Opens on Manage, where its join code is. */
  createdWeddingId?: string;
  /** Set from registering until a selfie is saved or skipped. */
  offersSelfie?: boolean;
}

export const useSession = create<SessionState>(() => ({}));

export const userRead = () => readOf<User>({ key: 'user', fetch: api.fetchUser });

const choicesOf = (userId: string) => userStorage<string | null>(userId, 'choices');
let stopLive: (() => void) | undefined;

async function end() {
  stopLive?.();
  callAs(undefined);
  closeReads();
  useSession.setState({}, true);
  closeCache();
  await Promise.all([deleteSecret(), discardUploads(), clearUserStorage()]);
}

function onSignedOut() {
  void end();
  toast(t('account.signedOut'));
}

async function resume(token: string, userId: string, isNewAccount = false) {
  closeReads();
  const [inbox, weddingId] = await Promise.all([
    openInbox(userId, isNewAccount),
    choicesOf(userId).read('wedding'),
    openCache(userId),
  ]);
  callAs({ token, onAnswer: markOnline, onSilence: checkConnection, onSignedOut });
  stopLive = goLive(token, inbox);
  void openUploads(userId);
  useSession.setState({ userId, weddingId: weddingId ?? undefined, offersSelfie: isNewAccount });
}

async function begin({ token, user }: Session, isNewAccount: boolean) {
  await saveSecret(JSON.stringify({ token, userId: user.id }));
  markOnline();
  await resume(token, user.id, isNewAccount);
}

/** Needs no network, so the app opens on what it last knew. */
export async function restoreSession() {
  const saved = await readSecret();
  if (!saved) return;
  const { token, userId } = JSON.parse(saved) as { token: string; userId: string };
  await resume(token, userId);
}

export const register = async (registration: Registration) => begin(await api.register(registration), true);
export const signIn = async (credentials: Credentials) => begin(await api.signIn(credentials), false);

/** Works offline too: the device forgets the token whether or not the server hears of it. */
export function signOut() {
  api.signOut().catch(() => undefined);
  return end();
}

export async function deleteAccount() {
  await api.deleteAccount();
  await end();
}

export async function rename(names: Partial<Names>) {
  const saved = await api.rename(names);
  userRead().edit(() => saved);
}

export const endSelfieOffer = () => useSession.setState({ offersSelfie: false });

export function openWedding(weddingId: string | undefined, justCreated = false) {
  const { userId } = useSession.getState();
  useSession.setState({ weddingId, createdWeddingId: justCreated ? weddingId : undefined });
  if (userId) void choicesOf(userId).write('wedding', weddingId ?? null);
}

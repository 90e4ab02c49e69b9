import type { Credentials, Names, Notice, Registration, Session, User } from '@wedding/contract';
import { get, list, patch, post, remove } from './client';

export const register = (registration: Registration) => post<Session>('/auth/register', registration);
export const signIn = (credentials: Credentials) => post<Session>('/auth/login', credentials);
export const signOut = () => post('/auth/logout');
export const fetchUser = () => get<User>('/me');
export const rename = (names: Partial<Names>) => patch<User>('/me', names);
export const deleteAccount = () => remove('/account');
export const fetchLatestNotices = () => list<Notice>('/notices');

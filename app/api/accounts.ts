import type { Credentials, Notice, Registration, Session, User } from '@wedding/contract';
import { get, list, post } from './client';

export const register = (registration: Registration) => post<Session>('/auth/register', registration);
export const signIn = (credentials: Credentials) => post<Session>('/auth/login', credentials);
export const signOut = () => post('/auth/logout');
export const fetchUser = () => get<User>('/me');
export const fetchLatestNotices = () => list<Notice>('/notices');

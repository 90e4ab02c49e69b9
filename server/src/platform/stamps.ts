import { v7 } from 'uuid';

/** Ids begin with the time, so ordering by id is ordering by age. */
export const newId = (): string => v7();

export const now = () => new Date().toISOString();

export const fromNow = (ms: number) => new Date(Date.now() + ms).toISOString();

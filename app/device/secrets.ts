import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const key = 'session';

export const readSecret = () => getItemAsync(key);
export const saveSecret = (value: string) => setItemAsync(key, value);
export const deleteSecret = () => deleteItemAsync(key);

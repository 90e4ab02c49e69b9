import AsyncStorage from '@react-native-async-storage/async-storage';

// A browser has no keychain.
const key = 'session';

export const readSecret = () => AsyncStorage.getItem(key);
export const saveSecret = (value: string) => AsyncStorage.setItem(key, value);
export const deleteSecret = () => AsyncStorage.removeItem(key);

// When another tab signs in or out, this one must not go on as the user before.
addEventListener('storage', (change) => change.key === key && location.reload());

import { openURL } from 'expo-linking';

/** `phone` is in E.164, which needs no escaping. */
export const openDialer = (phone: string) => openURL(`tel:${phone}`);

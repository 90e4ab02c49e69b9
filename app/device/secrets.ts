export {
  deleteItemAsync as deleteSecret,
  getItemAsync as readSecret,
  setItemAsync as saveSecret,
} from 'expo-secure-store';

import * as SecureStore from 'expo-secure-store';

const KEY = 'session-token';

export const tokenVault = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (token) => SecureStore.setItemAsync(KEY, token),
  erase: () => SecureStore.deleteItemAsync(KEY),
};

import * as SecureStore from 'expo-secure-store';

const KEY = 'sessionToken';
// A backup starts as the app leaves the screen, which may be because the phone has just locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const readToken = (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS);
export const saveToken = (token: string): Promise<void> => SecureStore.setItemAsync(KEY, token, OPTIONS);
export const clearToken = (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS);

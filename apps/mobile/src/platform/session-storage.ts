import * as SecureStore from 'expo-secure-store';
import { parseSession, SESSION_KEY, type SessionStorage } from './session-storage.types';

/** Background tasks read the session while the screen is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSessionStorage: SessionStorage = {
  readSession: async () => parseSession(await SecureStore.getItemAsync(SESSION_KEY, OPTIONS)),
  writeSession: (session) =>
    session
      ? SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS)
      : SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};

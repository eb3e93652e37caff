import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { parseSession, SESSION_KEY, type SessionStorage } from './session-storage.types';

const INSTALLATION_ID_KEY = 'libreta.installationId';

/** Background tasks read the session while the screen is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSessionStorage: SessionStorage = {
  readSession: async () => parseSession(await SecureStore.getItemAsync(SESSION_KEY, OPTIONS)),
  writeSession: (session) =>
    session
      ? SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS)
      : SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),

  async readInstallationId() {
    const storedId = await SecureStore.getItemAsync(INSTALLATION_ID_KEY, OPTIONS);
    if (storedId) return storedId;
    const installationId = randomUUID();
    await SecureStore.setItemAsync(INSTALLATION_ID_KEY, installationId, OPTIONS);
    return installationId;
  },
};

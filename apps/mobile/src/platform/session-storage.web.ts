import AsyncStorage from '@react-native-async-storage/async-storage';
import { parseSession, SESSION_KEY, type SessionStorage } from './session-storage.types';

export const deviceSessionStorage: SessionStorage = {
  readSession: async () => parseSession(await AsyncStorage.getItem(SESSION_KEY)),
  writeSession: (session) =>
    session ? AsyncStorage.setItem(SESSION_KEY, JSON.stringify(session)) : AsyncStorage.removeItem(SESSION_KEY),
  subscribe(listener) {
    const handleStorage = (event: StorageEvent): void => {
      if (event.key === SESSION_KEY) listener(parseSession(event.newValue));
    };
    window.addEventListener('storage', handleStorage);
    return () => window.removeEventListener('storage', handleStorage);
  },
};

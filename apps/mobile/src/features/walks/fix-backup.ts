import type { LocationFix } from '@libreta/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FixBackup } from './fix-queue';

/** On web AsyncStorage writes before it returns its promise, so a write during `pagehide` outlives the tab. */
export function createFixBackup(userId: string): FixBackup {
  const key = `libreta.walkFixes.${userId}`;
  return {
    readFixes: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? '[]') as LocationFix[],
    writeFixes: (fixes) => AsyncStorage.setItem(key, JSON.stringify(fixes)),
    removeFixes: () => AsyncStorage.removeItem(key),
  };
}

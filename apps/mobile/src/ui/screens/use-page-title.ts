import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { browserPage } from '../../platform/browser-page';

export function usePageTitle(title: string): void {
  useFocusEffect(useCallback(() => browserPage?.setTitle(`${title} · Libreta`), [title]));
}

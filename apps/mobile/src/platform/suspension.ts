import { AppState } from 'react-native';
import type { SubscribeToSuspension } from './suspension.types';

export const subscribeToSuspension: SubscribeToSuspension = (listener) => {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') listener();
  });
  return () => subscription.remove();
};

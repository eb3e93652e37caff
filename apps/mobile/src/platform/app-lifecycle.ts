import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

// Each function returns the function that unsubscribes.

export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export function subscribeToNetworkChange(listener: () => void): () => void {
  const subscription = addNetworkStateListener(() => listener());
  return () => subscription.remove();
}

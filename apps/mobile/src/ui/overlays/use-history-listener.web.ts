import { useEffect, useEffectEvent } from 'react';
import type { UseHistoryListener } from './use-history-listener.types';

export const useHistoryListener: UseHistoryListener = (listener) => {
  const callListener = useEffectEvent(listener);
  useEffect(() => {
    const handlePopState = (): void => callListener();
    window.addEventListener('popstate', handlePopState);
    return () => window.removeEventListener('popstate', handlePopState);
  }, []);
};

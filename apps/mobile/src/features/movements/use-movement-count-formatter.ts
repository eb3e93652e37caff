import { useTranslate } from './translations';

export function useMovementCountFormatter(): (count: number) => string {
  const t = useTranslate();
  return (count) => t('movementCount', { count });
}

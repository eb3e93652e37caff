import { useTranslate } from './translations';

export function useTransfersSummary(): string {
  return useTranslate()('summary');
}

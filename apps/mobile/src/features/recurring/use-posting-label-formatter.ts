import { useTranslate } from './translations';

/** Returns a function that names a posting: "Recurring", or "Installment 1/3" for an `installmentLabel`. */
export function usePostingLabelFormatter(): (installmentLabel: string | null) => string {
  const t = useTranslate();
  return (label) => (label ? t('installmentLabel', { label }) : t('recurring'));
}

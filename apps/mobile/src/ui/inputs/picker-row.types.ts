import type { ReactNode } from 'react';

/** A row that opens the platform's date or time picker. */
export interface PickerRowProps {
  mode: 'date' | 'time';
  label: string;
  leading: ReactNode;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null;
  /** Where the picker starts when `value` is null. */
  defaultValue: string;
  valueText: string;
  hasChevron?: boolean;
  error?: string;
  onChange: (value: string) => void;
}

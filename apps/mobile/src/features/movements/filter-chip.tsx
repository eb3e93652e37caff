import { useState, type ReactNode } from 'react';
import { Chip, OptionSheet, type ChoiceProps } from '../../ui';

interface FilterChipProps<Value> extends ChoiceProps<Value | undefined> {
  label: string;
  /** Shown in place of the selected option's label. */
  valueText?: string;
}

/** A chip that opens its `options` in a sheet. An undefined `value` means that the filter is off. */
export function FilterChip<Value>({ label, valueText, ...choiceProps }: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { options, value } = choiceProps;
  const isActive = value !== undefined;
  const selectedLabel = isActive && (valueText ?? options.find((option) => option.value === value)?.label);
  return (
    <>
      <Chip
        label={selectedLabel || label}
        aria-label={selectedLabel ? `${label}: ${selectedLabel}` : label}
        trailingIcon="chevron-down"
        isActive={isActive}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...choiceProps} title={label} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

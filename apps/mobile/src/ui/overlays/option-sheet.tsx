import type { ReactNode } from 'react';
import { playHaptic } from '../../platform/haptics';
import { Icon } from '../basics/icon';
import { INITIAL_FOCUS_PROPS } from '../keyboard/focus.types';
import { ListGroup } from '../lists/list-group';
import { ListRow } from '../lists/list-row';
import { Sheet, type SheetProps } from './sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  subtitle?: string;
  leading?: ReactNode;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Lists `options` and closes on a choice. `children` go above the list. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: SheetProps & ChoiceProps<Value>): ReactNode {
  const selectOption = (option: Option<Value>): void => {
    playHaptic('selection');
    sheetProps.onClose();
    onChange(option.value);
  };
  return (
    <Sheet {...sheetProps}>
      {children}
      <ListGroup role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            {...(option.value === value && INITIAL_FOCUS_PROPS)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.subtitle}
            leading={option.leading}
            trailing={option.value === value && <Icon name="checkmark" color="brandText" />}
            onPress={() => selectOption(option)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

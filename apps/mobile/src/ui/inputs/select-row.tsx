import { use, useEffect, useState, type ReactNode } from 'react';
import { Icon, type IconName } from '../basics/icon';
import { InvalidInputContext } from '../forms/use-form';
import { ListRow } from '../lists/list-row';
import { OptionSheet, type ChoiceProps } from '../overlays/option-sheet';

interface SelectRowProps<Value> extends ChoiceProps<Value> {
  label: string;
  icon?: IconName;
  error?: string;
  /** As the form's first invalid field it opens its options, because a row cannot take the focus on a phone. */
  opensWhenInvalid?: boolean;
}

/** A row that shows the chosen option and opens the others in a sheet. */
export function SelectRow<Value>({
  label,
  icon,
  error,
  opensWhenInvalid,
  ...choiceProps
}: SelectRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const onInvalidInput = use(InvalidInputContext);
  useEffect(() => {
    if (error && opensWhenInvalid) onInvalidInput?.({ focus: () => setIsOpen(true) });
  }, [error, opensWhenInvalid, onInvalidInput]);
  const selectedOption = choiceProps.options.find((option) => option.value === choiceProps.value);
  return (
    <>
      <ListRow
        hasChevron
        title={label}
        subtitle={error}
        subtitleColor="danger"
        leading={icon && <Icon name={icon} />}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet {...choiceProps} title={label} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

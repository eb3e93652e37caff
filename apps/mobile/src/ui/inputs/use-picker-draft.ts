import { use, useEffect, useRef, useState, type ComponentProps } from 'react';
import { InputChecksContext } from '../forms/use-form';

interface PickerDraft {
  /** True while the input has the focus or holds a refused value. */
  isEditing: boolean;
  isRefused: boolean;
  /** Changes to discard a partial value, which the input does not expose. */
  inputKey: number;
  inputProps: ComponentProps<'input'>;
}

/**
 * Holds what is typed in a browser's date or time input. A partial or out-of-range value never reaches `onChange`: it
 * stays on screen and keeps the form from saving.
 */
export function usePickerDraft(value: string | null, onChange: (value: string) => void): PickerDraft {
  const inputRef = useRef<HTMLInputElement>(null);
  const [draft, setDraft] = useState<string | null>(null);
  const [refusal, setRefusal] = useState<{ keptValue: string | null } | null>(null);
  const [inputKey, setInputKey] = useState(0);
  if (refusal && refusal.keptValue !== value) {
    setRefusal(null);
    setDraft(null);
    setInputKey(inputKey + 1);
  }

  const inputChecks = use(InputChecksContext);
  useEffect(() => {
    const checkInput = (): boolean => {
      const isValid = inputRef.current?.checkValidity() ?? true;
      if (!isValid) inputRef.current?.focus();
      return isValid;
    };
    inputChecks?.add(checkInput);
    return () => void inputChecks?.delete(checkInput);
  }, [inputChecks]);

  return {
    isEditing: draft !== null,
    isRefused: refusal !== null,
    inputKey,
    inputProps: {
      ref(element) {
        inputRef.current = element;
        // React's `onFocus` listens for `focusin`, which WebKit does not fire on a date or time input.
        if (element) element.onfocus = () => setDraft(element.value);
      },
      value: draft ?? value ?? '',
      required: value !== null,
      onChange({ target }) {
        setDraft(target.value);
        if (!target.value || !target.validity.valid) return;
        setRefusal(null);
        onChange(target.value);
      },
      onInvalid: () => setRefusal({ keptValue: value }),
      onBlur({ target }) {
        if (!target.checkValidity()) return;
        setRefusal(null);
        setDraft(null);
      },
    },
  };
}

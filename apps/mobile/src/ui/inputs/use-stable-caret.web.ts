import { useEffect, useLayoutEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import type { UseStableCaret } from './use-stable-caret.types';

/** A browser moves the caret to the end when `value` is assigned. Digits are grouped from the end, so that offset holds. */
export const useStableCaret: UseStableCaret = (value) => {
  const inputRef = useRef<TextInput & HTMLInputElement>(null);
  const offsetFromEndRef = useRef(0);

  useEffect(() => {
    const input = inputRef.current;
    if (!input) return undefined;
    const recordOffset = (): void => {
      offsetFromEndRef.current = input.value.length - (input.selectionEnd ?? input.value.length);
    };
    input.addEventListener('input', recordOffset);
    return () => input.removeEventListener('input', recordOffset);
  }, []);

  useLayoutEffect(() => {
    if (offsetFromEndRef.current === 0) return;
    const caretIndex = Math.max(value.length - offsetFromEndRef.current, 0);
    inputRef.current?.setSelectionRange(caretIndex, caretIndex);
    offsetFromEndRef.current = 0;
  }, [value]);

  return inputRef;
};

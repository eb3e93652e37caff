import { MAX_DATE, MIN_DATE } from '@libreta/domain';
import { use, useRef, useState, type ChangeEvent, type CSSProperties, type KeyboardEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../basics/text';
import { SubmitContext } from '../forms/use-form';
import { ListRow } from '../lists/list-row';
import { useColors } from '../theme/theme';
import { FONT_FAMILIES, RADII, SPACING } from '../theme/tokens';
import type { PickerRowProps } from './picker-row.types';

const HIDDEN_INPUT_STYLE: CSSProperties = { position: 'absolute', right: 0, width: 1, opacity: 0 };
const VISIBLE_INPUT_STYLE: CSSProperties = {
  boxSizing: 'border-box',
  maxWidth: '100%',
  padding: SPACING.sm,
  border: 0,
  borderRadius: RADII.segment,
  fontFamily: FONT_FAMILIES.semibold,
  fontSize: '1rem',
};

/** Shows the formatted value, and the browser's own input while that has the focus. */
export function PickerRow({
  mode,
  label,
  leading,
  value,
  valueText,
  hasChevron,
  error,
  onChange,
}: PickerRowProps): ReactNode {
  const colors = useColors();
  const submitForm = use(SubmitContext);
  // What is being typed; a partial or out-of-range value never reaches `onChange`.
  const [draft, setDraft] = useState<string | null>(null);
  const handleChange = ({ target }: ChangeEvent<HTMLInputElement>): void => {
    setDraft(target.value);
    if (target.value && target.validity.valid) onChange(target.value);
  };
  // React's `onFocus` listens for `focusin`, which WebKit does not fire on a date or time input.
  const attachFocusHandler = (element: HTMLInputElement | null): void => {
    if (element) element.onfocus = () => setDraft(value ?? '');
  };

  // The Escape that closes the browser's picker reaches the page only as `keyup`, on which `Modal` would close too.
  const pressedKeyRef = useRef<string>(null);
  const handleKeyDown = ({ key }: KeyboardEvent): void => {
    pressedKeyRef.current = key;
    if (key === 'Enter') submitForm?.();
  };
  const handleKeyUp = (event: KeyboardEvent): void => {
    if (event.key === 'Escape' && pressedKeyRef.current !== 'Escape') event.stopPropagation();
    pressedKeyRef.current = null;
  };

  // WebKit fills the empty parts of a time with "12:30", and dims them only against an opaque background.
  const visibleStyle = { ...VISIBLE_INPUT_STYLE, color: colors.textPrimary, background: colors.surface };
  const input = (
    <View style={{ maxWidth: '100%' }}>
      {draft === null && (
        <Text aria-hidden variant="secondary" weight="semibold">
          {valueText}
        </Text>
      )}
      <input
        ref={attachFocusHandler}
        type={mode}
        aria-label={label}
        {...(mode === 'date' && { min: MIN_DATE, max: MAX_DATE })}
        value={draft ?? value ?? ''}
        style={draft === null ? HIDDEN_INPUT_STYLE : visibleStyle}
        onChange={handleChange}
        onBlur={() => setDraft(null)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onKeyDown={handleKeyDown}
        onKeyUp={handleKeyUp}
      />
    </View>
  );
  return (
    <label style={{ cursor: 'pointer' }}>
      <ListRow
        hasChevron={hasChevron && draft === null}
        title={label}
        subtitle={error}
        subtitleColor="danger"
        leading={leading}
        value={input}
      />
    </label>
  );
}

import { MAX_DATE, MIN_DATE } from '@libreta/domain';
import { use, useRef, type CSSProperties, type KeyboardEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import { translateError } from '../../i18n';
import { Text } from '../basics/text';
import { SubmitContext } from '../forms/use-form';
import { ListRow } from '../lists/list-row';
import { useColors } from '../theme/theme';
import { FONT_FAMILIES, RADII, SPACING } from '../theme/tokens';
import type { PickerRowProps } from './picker-row.types';
import { usePickerDraft } from './use-picker-draft';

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
  const { isEditing, isRefused, inputKey, inputProps } = usePickerDraft(value, onChange);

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
      {!isEditing && (
        <Text aria-hidden variant="secondary" weight="semibold">
          {valueText}
        </Text>
      )}
      <input
        key={inputKey}
        {...inputProps}
        type={mode}
        aria-label={label}
        aria-invalid={isRefused || Boolean(error)}
        {...(mode === 'date' && { min: MIN_DATE, max: MAX_DATE })}
        style={isEditing ? visibleStyle : HIDDEN_INPUT_STYLE}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onKeyDown={handleKeyDown}
        onKeyUp={handleKeyUp}
      />
    </View>
  );
  return (
    <label style={{ cursor: 'pointer' }}>
      <ListRow
        hasChevron={hasChevron && !isEditing}
        title={label}
        subtitle={isRefused ? translateError({ code: `${mode}_invalid` }) : error}
        subtitleColor="danger"
        leading={leading}
        value={input}
      />
    </label>
  );
}

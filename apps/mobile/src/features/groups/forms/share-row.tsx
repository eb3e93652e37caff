import type { ReactNode } from 'react';
import { translateError } from '../../../i18n';
import {
  Column,
  defineStyles,
  FieldError,
  PlainInput,
  RADII,
  Row,
  SPACING,
  Text,
  toFontLength,
  useAmountInputProps,
  useFontScale,
  type FieldProps,
} from '../../../ui';
import { findShareTextErrorCode } from './split-draft';

// Both widths grow with the font scale. When they do not fit side by side, the input wraps under the name.
const MIN_NAME_WIDTH = 72;
const INPUT_WIDTH = 124;

/** Longer text is drawn smaller, so that the largest amount fits the input. */
const MAX_FULL_SIZE_LENGTH = 10;

interface ShareRowProps extends Omit<FieldProps<string>, 'error'> {
  memberName: string;
  /** What a percentage comes to. */
  shareText?: string;
  inputLabel: string;
  unit: string;
}

/** One member's field in an exact or percent split. */
export function ShareRow({ memberName, shareText, inputLabel, unit, value, onChange }: ShareRowProps): ReactNode {
  const styles = useStyles();
  const fontScale = useFontScale();
  const errorCode = findShareTextErrorCode(value);
  const error = errorCode && translateError({ code: errorCode });
  const inputProps = useAmountInputProps({ value, onChange, error });
  const isCompact = inputProps.value.length > MAX_FULL_SIZE_LENGTH;
  return (
    <Row isWrapping gap="sm" style={styles.row}>
      <Column style={[styles.texts, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>
        <Text>{memberName}</Text>
        {Boolean(shareText) && (
          <Text variant="footnote" color="textSecondary">
            {shareText}
          </Text>
        )}
        <FieldError error={error} />
      </Column>
      <Row gap="sm" style={styles.field}>
        <Text aria-hidden variant="secondary" color="textSecondary">
          {unit}
        </Text>
        <PlainInput
          {...inputProps}
          label={inputLabel}
          placeholder="0"
          style={[styles.input, { width: INPUT_WIDTH * fontScale }, isCompact && styles.compactInput]}
        />
      </Row>
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  row: { alignContent: 'center', minHeight: 64, padding: SPACING.sm, paddingLeft: SPACING.lg },
  texts: { flexGrow: 1, flexShrink: 1 },
  field: { maxWidth: '100%', marginLeft: 'auto' },
  input: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.segment,
    backgroundColor: colors.surfaceMuted,
    textAlign: 'right',
  },
  compactInput: { fontSize: toFontLength(13) },
}));

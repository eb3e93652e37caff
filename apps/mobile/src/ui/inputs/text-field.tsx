import { removeUnstorableCharacters } from '@libreta/domain';
import { use, useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { useCommonTranslate } from '../../i18n';
import { IconButton } from '../basics/buttons';
import { Icon, type IconName } from '../basics/icon';
import { Column, Row } from '../basics/stack';
import { Text } from '../basics/text';
import { InvalidInputContext, SubmitContext, type FieldProps } from '../forms/use-form';
import { INITIAL_FOCUS_PROPS } from '../keyboard/focus.types';
import { toFontLength } from '../theme/font-scale';
import { ColorSchemeContext, defineStyles, useColors } from '../theme/theme';
import { CONTROL_HEIGHT, FONT_FAMILIES, MIN_TARGET_SIZE, RADII, SPACING, TEXT_VARIANTS } from '../theme/tokens';
import { FieldError } from './field-error';

interface InputProps extends FieldProps<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  label: string;
  ref?: Ref<TextInput>;
}

/** An input without a box or a visible label. */
export function PlainInput({ label, onChange, error, style, ref, ...props }: InputProps): ReactNode {
  const colors = useColors();
  const submitForm = use(SubmitContext);
  const onInvalidInput = use(InvalidInputContext);
  const fontSize = toFontLength(TEXT_VARIANTS.body.fontSize, props.maxFontSizeMultiplier);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);
  useEffect(() => {
    if (error && inputRef.current) onInvalidInput?.(inputRef.current);
  }, [error, onInvalidInput]);

  return (
    <TextInput
      ref={inputRef}
      {...(props.autoFocus && INITIAL_FOCUS_PROPS)}
      // react-native-web would drop the focus on Enter, and does not read `submitBehavior`.
      blurOnSubmit={Platform.OS === 'web' && submitForm ? false : undefined}
      aria-label={label}
      aria-invalid={Boolean(error)}
      autoComplete="off"
      keyboardAppearance={use(ColorSchemeContext)}
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.brandText}
      onChangeText={(text) => onChange(removeUnstorableCharacters(text))}
      onSubmitEditing={props.multiline ? undefined : submitForm}
      {...props}
      style={[useStyles().input, { fontSize }, style]}
    />
  );
}

export function TextField(props: InputProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xs">
      <Text aria-hidden variant="footnote" color="textSecondary">
        {props.label}
      </Text>
      <PlainInput {...props} style={[styles.box, props.multiline && styles.multilineBox]} />
      <FieldError error={props.error} />
    </Column>
  );
}

/** A text input as a row of a `ListGroup`; its label is its placeholder. */
export function TextRow({ icon, ...props }: InputProps & { icon: IconName }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.row}>
      <Icon name={icon} />
      <Column isFlexible>
        <PlainInput placeholder={props.label} {...props} style={styles.rowInput} />
        <FieldError error={props.error} />
      </Column>
    </Row>
  );
}

export function SearchField(props: InputProps): ReactNode {
  const t = useCommonTranslate();
  const styles = useStyles();
  return (
    <Row style={styles.searchBox}>
      <PlainInput
        role="searchbox"
        placeholder={props.label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={undefined}
        {...props}
        style={[styles.searchInput, props.value !== '' && styles.clearableInput]}
      />
      <Row style={styles.searchIcon}>
        <Icon name="search-outline" size={18} color="textSecondary" />
      </Row>
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          color="textTertiary"
          label={t('clear')}
          containerStyle={styles.clearButton}
          onPress={() => props.onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = defineStyles((colors) => ({
  input: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: 0,
    fontFamily: FONT_FAMILIES.regular,
    color: colors.textPrimary,
  },
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
  multilineBox: { minHeight: 96, paddingVertical: SPACING.md, verticalAlign: 'top' },
  row: { minHeight: 64, paddingLeft: SPACING.lg, paddingRight: SPACING.sm, paddingVertical: SPACING.sm },
  rowInput: { paddingHorizontal: SPACING.xs, borderRadius: RADII.segment },
  searchBox: { borderRadius: RADII.pill, backgroundColor: colors.surface },
  searchInput: { flex: 1, paddingLeft: 40, paddingRight: SPACING.lg, borderRadius: RADII.pill },
  clearableInput: { paddingRight: MIN_TARGET_SIZE },
  searchIcon: { position: 'absolute', left: SPACING.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));

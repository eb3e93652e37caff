import { MAX_NOTE_TITLE_LENGTH } from '@libreta/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlainInput, SPACING, Text, TEXT_VARIANTS, type FieldProps } from '../../../ui';
import { useTranslate } from '../translations';

const MAX_VISIBLE_LINE_COUNT = 3;

interface TitleInputProps extends FieldProps<string> {
  autoFocus: boolean;
  onSubmitEditing: () => void;
}

/** Wraps a long title. A browser's multiline input does not grow, so an invisible copy of the text sets the height. */
export function TitleInput({ onChange, ...props }: TitleInputProps): ReactNode {
  const label = useTranslate()('noteTitle');
  return (
    <View>
      <Text aria-hidden numberOfLines={MAX_VISIBLE_LINE_COUNT} style={[styles.text, styles.invisible]}>
        {props.value || label}
      </Text>
      <PlainInput
        label={label}
        placeholder={label}
        multiline
        blurOnSubmit
        enterKeyHint="next"
        maxLength={MAX_NOTE_TITLE_LENGTH}
        style={[styles.text, styles.input]}
        onChange={(title) => onChange(title.replace(/[\r\n]+/g, ' '))}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { ...TEXT_VARIANTS.largeTitle, paddingHorizontal: SPACING.xl, paddingTop: 4, paddingBottom: 10 },
  invisible: { opacity: 0 },
  // The caret shows the focus, as it does in the body.
  input: { position: 'absolute', inset: 0, width: '100%', height: '100%', verticalAlign: 'top', outlineWidth: 0 },
});

import { MAX_NOTE_TITLE_LENGTH } from '@libreta/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FONT_FAMILIES, PlainInput, SPACING, Text, TEXT_VARIANTS, useFontScale, type FieldProps } from '../../../ui';
import { useTranslate } from '../translations';

const PREFERRED_LINE_COUNT = 3;
const MAX_LINE_WIDTH = 600;
/** The mean advance of Inter Bold, with the room that wrapping wastes. */
const CHARACTER_WIDTH_EM = 0.6;
const LINE_HEIGHT_EM = TEXT_VARIANTS.largeTitle.lineHeight / TEXT_VARIANTS.largeTitle.fontSize;
const MAX_FONT_SCALE = 1.4;

interface TitleInputProps extends FieldProps<string> {
  autoFocus: boolean;
  onSubmitEditing: () => void;
}

/** The title does not scroll with the body, so a long one shrinks toward the body's size to leave room for it. */
function useTitleFontSize(characterCount: number): number {
  const lineWidth = Math.min(useWindowDimensions().width - 2 * SPACING.xl, MAX_LINE_WIDTH);
  const fittedSize = (PREFERRED_LINE_COUNT * lineWidth) / (characterCount * CHARACTER_WIDTH_EM);
  const fontSize = Math.max(TEXT_VARIANTS.body.fontSize, Math.min(fittedSize, TEXT_VARIANTS.largeTitle.fontSize));
  return Math.round(fontSize * Math.min(useFontScale(), MAX_FONT_SCALE));
}

/** Shows the whole title. A browser's multiline input does not grow, so an invisible copy of the text sets the height. */
export function TitleInput({ onChange, ...props }: TitleInputProps): ReactNode {
  const label = useTranslate()('noteTitle');
  const fontSize = useTitleFontSize(props.value.length);
  const font = { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_EM), letterSpacing: -0.02 * fontSize };
  return (
    <View>
      <Text aria-hidden allowFontScaling={false} style={[styles.text, font, styles.invisible]}>
        {props.value || label}
      </Text>
      <PlainInput
        label={label}
        placeholder={label}
        multiline
        blurOnSubmit
        allowFontScaling={false}
        enterKeyHint="next"
        maxLength={MAX_NOTE_TITLE_LENGTH}
        style={[styles.text, font, styles.input]}
        onChange={(title) => onChange(title.replace(/[\r\n]+/g, ' '))}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILIES.bold, paddingHorizontal: SPACING.xl, paddingTop: 4, paddingBottom: 10 },
  invisible: { opacity: 0 },
  // The caret shows the focus, as it does in the body.
  input: { position: 'absolute', inset: 0, width: '100%', height: '100%', verticalAlign: 'top', outlineWidth: 0 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedText } from '../basics/fitted-text';
import { Icon } from '../basics/icon';
import { Text } from '../basics/text';
import { getFittedFontScale } from '../basics/text-fitting';
import { Touchable, type TouchableProps } from '../basics/touchable';
import { useFontScale } from '../theme/font-scale';
import { RADII, SPACING, type ColorToken } from '../theme/tokens';

/** When the title would get less than this, times the font scale, `value` moves under it. */
const MIN_TITLE_WIDTH = 104;
/** When the texts would get less than this, times the font scale, they move under `leading`. */
const MIN_DETAILS_WIDTH = 112;
/** A title of at most this length, without a subtitle, needs only its own width. */
const MAX_SHORT_TITLE_LENGTH = 12;

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style' | 'containerStyle'> {
  title: string;
  titleColor?: ColorToken;
  /** Text, in which a nested `Text` can color a part. */
  subtitle?: ReactNode;
  subtitleColor?: ColorToken;
  /** An icon or an icon tile. */
  leading?: ReactNode;
  /** An amount or a short text, at the right. */
  value?: ReactNode;
  /** An icon at the right, which unlike `value` never moves under the title. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Controls with their own action. They sit beside the pressable area, never inside it. */
  leadingControl?: ReactNode;
  trailingControl?: ReactNode;
}

/** A row that assistive technology reads as one element. It is pressable when it has `onPress`. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  leading,
  value,
  trailing,
  hasChevron,
  leadingControl,
  trailingControl,
  ...touchableProps
}: ListRowProps): ReactNode {
  const fontScale = useFontScale();
  const isWrapping = fontScale > 1 && Boolean(leading);
  const isTitleShort = !subtitle && title.length <= MAX_SHORT_TITLE_LENGTH;
  const textsStyle = isTitleShort ? styles.shortTexts : fontScale > 1 && { flexBasis: MIN_TITLE_WIDTH * fontScale };
  const container = trailingControl ? 'rowWithControl' : 'row';
  const contentStyle = [
    styles.content,
    isWrapping && styles.wrappingContent,
    Boolean(leadingControl) && styles.afterControl,
    Boolean(trailingControl) && styles.beforeControl,
  ];
  const details = (
    <>
      <View style={styles.body}>
        <View style={[styles.texts, textsStyle]}>
          <Text
            color={titleColor}
            maxFontSizeMultiplier={getFittedFontScale(fontScale, title, 'body', container)}
            numberOfLines={Math.ceil((trailingControl ? 4 : 2) * fontScale)}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="footnote"
              color={subtitleColor}
              maxFontSizeMultiplier={
                typeof subtitle === 'string'
                  ? getFittedFontScale(fontScale, subtitle, 'footnote', container)
                  : undefined
              }
              numberOfLines={Math.ceil(4 * fontScale)}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {typeof value === 'string' ? (
          <FittedText container="row" variant="secondary" weight="semibold" style={styles.valueText}>
            {value}
          </FittedText>
        ) : (
          value
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={16} color="textTertiary" />}
    </>
  );
  const content = (
    <>
      {leading}
      {isWrapping ? (
        <View style={[styles.details, { flexBasis: MIN_DETAILS_WIDTH * fontScale }]}>{details}</View>
      ) : (
        details
      )}
    </>
  );

  return (
    <View style={styles.row}>
      {leadingControl && <View style={styles.leadingControl}>{leadingControl}</View>}
      {touchableProps.onPress ? (
        <Touchable {...touchableProps} feedback="tint" containerStyle={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible testID={touchableProps.testID} style={contentStyle}>
          {content}
        </View>
      )}
      {trailingControl && <View style={styles.trailingControl}>{trailingControl}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    // The pressed tint is then positioned in the row, and so covers the controls' area too.
    position: 'static',
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 64,
    // Rounds the focus ring, which the group's corners would clip.
    borderRadius: RADII.list,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  wrappingContent: { flexWrap: 'wrap', alignContent: 'center', rowGap: SPACING.xs, paddingRight: SPACING.sm },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, flexGrow: 1, flexShrink: 1 },
  afterControl: { paddingLeft: SPACING.xs },
  beforeControl: { paddingRight: SPACING.xs },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_TITLE_WIDTH },
  shortTexts: { flexBasis: 'auto' },
  valueText: { flexShrink: 1 },
  leadingControl: { paddingLeft: SPACING.sm },
  trailingControl: { flexDirection: 'row', alignItems: 'center', maxWidth: '50%', paddingRight: SPACING.sm },
});

import type { JSX } from 'react';
import { PixelRatio } from 'react-native';
import { FlexWidget, TextWidget, type HexColor } from 'react-native-android-widget';
import { resolveRecordColor } from '../../ui/theme/record-color';
import { COLORS, RADII, SPACING, TEXT_VARIANTS, type ColorScheme, type ColorToken } from '../../ui/theme/tokens';
import type { WidgetDay, WidgetTask } from './widget-snapshot';

// The library calls these components as plain functions: they can use no hook or fragment, and cannot return null.

const DAY_VIEW_URI = 'libreta://tasks?view=day';

/** A widget's font family is the name of a file that the app config lists for the plugin. */
const WIDGET_FONTS = { regular: 'inter-regular', semibold: 'inter-semibold' };

const WIDGET_COLORS = COLORS as Record<ColorScheme, Record<ColorToken, HexColor>>;
const BODY_STYLE = { fontFamily: WIDGET_FONTS.regular, fontSize: TEXT_VARIANTS.secondary.fontSize };

const ROW_GAP = 6;

/** The library draws a bitmap of the widget's size, so a row that does not fit in `heightDp` would be cut in half. */
function countFittingRows(heightDp: number): number {
  const lineHeight = TEXT_VARIANTS.secondary.lineHeight * PixelRatio.getFontScale();
  // The last row may reach into the bottom padding.
  return Math.max(1, Math.floor((heightDp - SPACING.md - lineHeight) / (ROW_GAP + lineHeight)));
}

function WidgetTaskRow({ task, colorScheme }: { task: WidgetTask; colorScheme: ColorScheme }): JSX.Element {
  const colors = WIDGET_COLORS[colorScheme];
  const backgroundColor = resolveRecordColor(task.color, colorScheme) as HexColor;
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', alignItems: 'center', marginTop: ROW_GAP }}>
      <FlexWidget style={{ width: 10, height: 10, borderRadius: 5, backgroundColor }} />
      <FlexWidget style={{ flex: 1, width: 0, marginHorizontal: SPACING.sm }}>
        <TextWidget
          text={task.title}
          maxLines={1}
          truncate="END"
          style={{ ...BODY_STYLE, color: colors.textPrimary }}
        />
      </FlexWidget>
      {task.detail && (
        <TextWidget
          text={task.detail}
          style={{
            ...BODY_STYLE,
            fontSize: TEXT_VARIANTS.footnote.fontSize,
            color: task.isOverdue ? colors.danger : colors.textSecondary,
          }}
        />
      )}
    </FlexWidget>
  );
}

interface TasksWidgetProps {
  day: WidgetDay;
  colorScheme: ColorScheme;
  heightDp: number;
}

export function TasksWidget({ day, colorScheme, heightDp }: TasksWidgetProps): JSX.Element {
  const colors = WIDGET_COLORS[colorScheme];
  const spokenTexts = [day.title, day.message, ...day.tasks.flatMap(({ title, detail }) => [title, detail])];
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: DAY_VIEW_URI }}
      accessibilityLabel={spokenTexts.filter(Boolean).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.md,
        borderRadius: RADII.card,
        backgroundColor: colors.surface,
      }}
    >
      <TextWidget
        text={day.title}
        maxLines={1}
        style={{ ...BODY_STYLE, fontFamily: WIDGET_FONTS.semibold, color: colors.brandText }}
      />
      {day.message && (
        <TextWidget text={day.message} style={{ ...BODY_STYLE, marginTop: SPACING.sm, color: colors.textSecondary }} />
      )}
      {day.tasks.slice(0, countFittingRows(heightDp)).map((task, index) => (
        <WidgetTaskRow key={index} task={task} colorScheme={colorScheme} />
      ))}
    </FlexWidget>
  );
}

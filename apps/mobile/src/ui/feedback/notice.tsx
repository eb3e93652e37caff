import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useCommonTranslate } from '../../i18n/common-texts';
import { translateError } from '../../i18n/i18n';
import { TextButton, type Action } from '../basics/buttons';
import { FittedText } from '../basics/fitted-text';
import { Row } from '../basics/stack';
import { useColors, useScaledWidth } from '../theme/theme';
import { RADII, SPACING } from '../theme/tokens';

const NOTICE_COLORS = {
  danger: ['dangerTint', 'danger'],
  warning: ['warningTint', 'warning'],
  neutral: ['surfaceMuted', 'textSecondary'],
} as const;

/** When the message would get less than this, the action moves under it. */
const MIN_MESSAGE_WIDTH = 200;

interface NoticeProps {
  message: string;
  tone?: keyof typeof NOTICE_COLORS;
  action?: Action;
}

export function Notice({ message, tone = 'neutral', action }: NoticeProps): ReactNode {
  const [fillColor, textColor] = NOTICE_COLORS[tone];
  return (
    <Row
      isWrapping
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: useColors()[fillColor] }]}
    >
      <FittedText
        container="card"
        variant="secondary"
        color={textColor}
        style={[styles.message, { flexBasis: useScaledWidth(MIN_MESSAGE_WIDTH) }]}
      >
        {message}
      </FittedText>
      {action && <TextButton {...action} color={textColor} />}
    </Row>
  );
}

/** Shows the translated text of `error`, and nothing when there is no error. */
export function ErrorNotice({ error, onRetry }: { error: unknown; onRetry?: () => unknown }): ReactNode {
  const t = useCommonTranslate();
  if (!error) return null;
  return (
    <Notice tone="danger" message={translateError(error)} action={onRetry && { label: t('retry'), onPress: onRetry }} />
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, borderRadius: RADII.control },
  message: { flexGrow: 1, flexShrink: 1, padding: SPACING.sm },
});

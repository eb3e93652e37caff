import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { getLinkProps, Icon, MIN_TARGET_SIZE, RADII, SPACING, Text, Touchable, type ColorToken } from '../../ui';
import { useRates } from './queries';
import { useTranslate } from './translations';
import { useRateDescription } from './use-rate-description';
import { useRateRefresh } from './use-rate-refresh';

/** Goes with every combined total: it names the rate, or says why the totals are split, and opens the rate form. */
export function RateCaption({ color = 'textSecondary' }: { color?: ColorToken }): ReactNode {
  const t = useTranslate();
  const rates = useRates().data;
  const description = useRateDescription(rates?.appliedRate);
  useRateRefresh();
  if (!rates) return null;
  return (
    <Touchable
      feedback="tint"
      containerStyle={styles.container}
      style={styles.caption}
      {...getLinkProps('/settings/rate')}
    >
      <Text testID="rate-caption" variant="footnote" color={color} style={styles.text}>
        {description ?? t('totalsSplit')}
      </Text>
      <Icon name="chevron-forward" size={14} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'flex-start', maxWidth: '100%', marginLeft: -SPACING.sm },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.segment,
  },
  text: { flexShrink: 1 },
});

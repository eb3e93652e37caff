import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Column, LargeQuantity, Row, Text, type ColorToken } from '../../ui';
import { useTranslate } from './translations';
import { formatDuration, formatKilometers, formatPace } from './walk-format';

interface WalkStatsProps {
  caption: string;
  captionColor?: ColorToken;
  distanceM: number;
  durationS: number;
  /** Identifies the distance. */
  testID: string;
}

function Statistic({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Column accessible style={styles.statistic}>
      <Text variant="footnote" color="textSecondary">
        {label}
      </Text>
      <Text variant="cardTitle" isTabular>
        {value}
      </Text>
    </Column>
  );
}

export function WalkStats({ caption, captionColor, distanceM, durationS, testID }: WalkStatsProps): ReactNode {
  const t = useTranslate();
  return (
    <Card>
      <Column>
        <Text variant="footnote" weight="semibold" color={captionColor ?? 'textSecondary'} aria-live="polite">
          {caption}
        </Text>
        <LargeQuantity value={formatKilometers(distanceM)} unit="km" testID={testID} />
      </Column>
      <Row gap="md" isWrapping>
        <Statistic label={t('time')} value={formatDuration(durationS)} />
        <Statistic label={t('pace')} value={formatPace(distanceM, durationS)} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ statistic: { minWidth: '45%', maxWidth: '100%' } });

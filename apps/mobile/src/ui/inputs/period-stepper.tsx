import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { playHaptic } from '../../platform/haptics';
import { IconButton } from '../basics/buttons';
import { Row } from '../basics/stack';
import { Text } from '../basics/text';
import { MAX_HEADER_FONT_SCALE } from '../theme/tokens';

interface PeriodStepperProps {
  title: string;
  previousLabel: string;
  nextLabel: string;
  onStep: (offset: -1 | 1) => void;
}

/** The name of a day or a period between previous and next buttons. */
export function PeriodStepper({ title, previousLabel, nextLabel, onStep }: PeriodStepperProps): ReactNode {
  const stepPeriod = (offset: -1 | 1): void => {
    playHaptic('selection');
    onStep(offset);
  };
  return (
    <Row>
      <IconButton icon="chevron-back" label={previousLabel} onPress={() => stepPeriod(-1)} />
      <Text
        variant="cardTitle"
        headingLevel={2}
        aria-live="polite"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton icon="chevron-forward" label={nextLabel} onPress={() => stepPeriod(1)} />
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1, textAlign: 'center' } });

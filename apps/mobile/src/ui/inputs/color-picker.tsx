import { RECORD_COLORS, type RecordColorName } from '@libreta/domain';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCommonTranslate } from '../../i18n';
import { playHaptic } from '../../platform/haptics';
import { Icon } from '../basics/icon';
import { Column, Row } from '../basics/stack';
import { Text } from '../basics/text';
import { Touchable } from '../basics/touchable';
import type { FieldProps } from '../forms/use-form';
import { ColorSchemeContext } from '../theme/theme';
import { MIN_TARGET_SIZE, RADII } from '../theme/tokens';

const COLOR_NAMES = Object.keys(RECORD_COLORS) as RecordColorName[];

/** `value` is the color as records store it. */
export function ColorPicker({ value, onChange }: FieldProps<string>): ReactNode {
  const t = useCommonTranslate();
  const colorScheme = use(ColorSchemeContext);
  const selectColor = (storedColor: string): void => {
    playHaptic('selection');
    onChange(storedColor);
  };
  return (
    <Column gap="xs">
      <Text aria-hidden variant="footnote" color="textSecondary">
        {t('color')}
      </Text>
      <Row isWrapping role="radiogroup" aria-label={t('color')}>
        {COLOR_NAMES.map((name) => {
          const color = RECORD_COLORS[name];
          const isSelected = color.light === value.toUpperCase();
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(name)}
              style={styles.target}
              onPress={() => selectColor(color.light)}
            >
              <View style={[styles.swatch, { backgroundColor: color[colorScheme] }]}>
                {isSelected && <Icon name="checkmark" color="surface" />}
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const circle = { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  target: { ...circle, width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
  swatch: { ...circle, width: 32, height: 32 },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { playHaptic } from '../../platform/haptics';
import { Icon, type IconName } from '../basics/icon';
import type { FieldProps } from '../forms/use-form';
import { ListRow } from '../lists/list-row';
import { TransitionView } from '../motion/transition-view';
import { defineStyles } from '../theme/theme';
import { DURATIONS_MS, RADII } from '../theme/tokens';

interface SwitchRowProps extends FieldProps<boolean> {
  label: string;
  icon?: IconName;
  subtitle?: string;
}

export function SwitchRow({ label, icon, subtitle, value, onChange, error }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const toggleValue = (): void => {
    playHaptic('selection');
    onChange(!value);
  };
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={error ?? subtitle}
      subtitleColor={error ? 'danger' : undefined}
      leading={icon && <Icon name={icon} />}
      value={
        <View style={[styles.track, value && styles.activeTrack]}>
          <TransitionView durationMs={DURATIONS_MS.segment} style={[styles.thumb, value && styles.activeThumb]} />
        </View>
      }
      onPress={toggleValue}
    />
  );
}

const useStyles = defineStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.border },
  activeTrack: { backgroundColor: colors.brandText },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill, backgroundColor: colors.headerThumb },
  activeThumb: { backgroundColor: colors.surface, transform: [{ translateX: 20 }] },
}));

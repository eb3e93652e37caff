import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useKeyboardHeight } from '../../platform/keyboard';
import { ToastHost } from '../feedback/toast-host';
import { useColors } from '../theme/theme';
import type { FormFrameProps } from './form-frame.types';

export function FormFrame({ children }: FormFrameProps): ReactNode {
  const { top } = useSafeAreaInsets();
  // An iOS modal starts below the status bar.
  const paddingTop = Platform.OS === 'android' ? top : 0;
  return (
    <View style={{ flex: 1, paddingTop, paddingBottom: useKeyboardHeight(), backgroundColor: useColors().background }}>
      {children}
      <ToastHost />
    </View>
  );
}

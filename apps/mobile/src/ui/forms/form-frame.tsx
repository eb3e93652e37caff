import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../theme/theme';
import type { FormFrameProps } from './form-frame.types';

export function FormFrame({ children }: FormFrameProps): ReactNode {
  const isAndroid = Platform.OS === 'android';
  const { top } = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [frameHeight, setFrameHeight] = useState(windowHeight);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // An iOS modal starts below the top of the window, and the keyboard's position is relative to the window.
      keyboardVerticalOffset={isAndroid ? 0 : windowHeight - frameHeight}
      onLayout={(event) => setFrameHeight(event.nativeEvent.layout.height)}
      style={{ flex: 1, paddingTop: isAndroid ? top : 0, backgroundColor: useColors().background }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

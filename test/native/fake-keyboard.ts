import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** Emits the events with which the platform opens its keyboard, or closes it for a `height` of 0. */
export function setKeyboardHeight(height) {
  for (const phase of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']) {
    act(() =>
      DeviceEventEmitter.emit(`keyboard${phase}${height > 0 ? 'Show' : 'Hide'}`, {
        endCoordinates: { height },
        duration: 0,
      }),
    );
  }
}

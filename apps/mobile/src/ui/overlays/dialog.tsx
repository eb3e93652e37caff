import type { ReactNode } from 'react';
import { Alert, type AlertButton } from 'react-native';
import { translateCommon } from '../../i18n';
import type { AskChoice } from './dialog.types';

export const askChoice: AskChoice = ({ title, message, choices, cancelLabel = translateCommon('cancel') }) =>
  new Promise((resolve) => {
    const cancelDialog = (): void => resolve(null);
    const buttons = choices.map(({ value, label, isDestructive }): AlertButton => ({
      text: label,
      style: isDestructive ? 'destructive' : 'default',
      onPress: () => resolve(value),
    }));
    Alert.alert(title, message, [{ text: cancelLabel, style: 'cancel', onPress: cancelDialog }, ...buttons], {
      cancelable: true,
      onDismiss: cancelDialog,
    });
  });

/** The system draws the alert, so a phone needs no host. */
export function DialogHost(): ReactNode {
  return null;
}

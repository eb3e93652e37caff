import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { translateCommon } from '../../i18n';
import { browserPage } from '../../platform/browser-page';
import { confirmDestructiveAction } from '../overlays/confirm';
import { goBack } from '../screens/go-back';
import type { FormStatus } from './use-form';

export function confirmDiscard(): Promise<boolean> {
  return confirmDestructiveAction({
    title: translateCommon('discardTitle'),
    message: translateCommon('discardMessage'),
    confirmLabel: translateCommon('discard'),
    cancelLabel: translateCommon('keepEditing'),
  });
}

/** Asks before a changed form is left by the close button, a gesture, Back, or closing the tab. */
export function useDiscardConfirmation({
  isDirty,
  isCompleteRef,
}: Pick<FormStatus, 'isDirty' | 'isCompleteRef'>): void {
  const navigation = useNavigation();
  useEffect(() => (isDirty ? browserPage?.guardUnload() : undefined), [isDirty]);
  // On the browser's Back the router resets its root state, which skips `usePreventRemove` in nested navigators.
  useEffect(() => {
    if (!isDirty) return undefined;
    const leaveIfConfirmed = (isConfirmed: boolean): void => {
      if (!isConfirmed) return;
      isCompleteRef.current = true;
      goBack();
    };
    return browserPage?.guardHistory(
      () => navigation.isFocused() && !isCompleteRef.current,
      () => void confirmDiscard().then(leaveIfConfirmed),
    );
  }, [isDirty, isCompleteRef, navigation]);

  usePreventRemove(isDirty, ({ data }) => {
    if (isCompleteRef.current) return navigation.dispatch(data.action);
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}

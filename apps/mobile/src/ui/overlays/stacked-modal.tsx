import { useEffect, useId, useState, useSyncExternalStore, type ReactNode } from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';
import { createLocalChannel } from '../../platform/local-channel';
import { focusInitialControl } from '../keyboard/focus';

const changeChannel = createLocalChannel<void>();
let modalIds: string[] = [];

function setModalIds(ids: string[]): void {
  modalIds = ids;
  changeChannel.publish();
}

/** A transparent `Modal` that assistive technology skips while another covers it; react-native-web only drops its role. */
export function StackedModal(props: ModalProps): ReactNode {
  const modalId = useId();
  useEffect(() => {
    setModalIds([...modalIds, modalId]);
    return () => setModalIds(modalIds.filter((id) => id !== modalId));
  }, [modalId]);
  // Until this modal is shown, the focus trap of the previous one takes the focus back from an `autoFocus` field.
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    if (isShown) focusInitialControl();
  }, [isShown]);
  const isCovered = useSyncExternalStore(changeChannel.subscribe, () => modalIds.slice(0, -1).includes(modalId));
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-hidden={Platform.OS === 'web' && isCovered}
      onShow={() => setIsShown(true)}
      {...props}
    />
  );
}

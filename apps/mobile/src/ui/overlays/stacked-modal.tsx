import { useEffect, useId, useSyncExternalStore, type ReactNode } from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';
import { createLocalChannel } from '../../platform/local-channel';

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
  const isCovered = useSyncExternalStore(changeChannel.subscribe, () => modalIds.slice(0, -1).includes(modalId));
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-hidden={Platform.OS === 'web' && isCovered}
      {...props}
    />
  );
}

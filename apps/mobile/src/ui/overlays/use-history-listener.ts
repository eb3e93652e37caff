import type { UseHistoryListener } from './use-history-listener.types';

/** Android sends Back to the modal's `onRequestClose`. */
export const useHistoryListener: UseHistoryListener = () => undefined;

import type { PropsWithChildren } from 'react';

export interface FormFrameProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
}

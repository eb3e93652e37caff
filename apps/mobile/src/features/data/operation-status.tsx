import type { ReactNode } from 'react';
import { ErrorNotice, ProgressBar } from '../../ui';
import { useTranslate } from './translations';
import type { Operation } from './use-operation';

export function OperationStatus({ progress, error }: Pick<Operation, 'progress' | 'error'>): ReactNode {
  const t = useTranslate();
  return progress === null ? <ErrorNotice error={error} /> : <ProgressBar label={t('progress')} fraction={progress} />;
}

import type { ReactNode } from 'react';
import { Column, ErrorNotice, ProgressBar, Row, Text } from '../../ui';
import { useTranslate } from './translations';
import type { Operation } from './use-operation';

export function OperationStatus({ progress, error }: Pick<Operation, 'progress' | 'error'>): ReactNode {
  const t = useTranslate();
  if (progress === null) return <ErrorNotice error={error} />;
  const percentage = Math.round(100 * progress);
  return (
    <Row
      accessible
      gap="md"
      role="progressbar"
      aria-label={t('progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
    >
      <Column isFlexible>
        <ProgressBar ratio={progress} />
      </Column>
      <Text isTabular variant="footnote" color="textSecondary">{`${percentage}%`}</Text>
    </Row>
  );
}

import type { ReactNode } from 'react';
import { Text } from '../basics/text';

export function FieldError({ error }: { error?: string }): ReactNode {
  if (!error) return null;
  return (
    <Text role="alert" variant="footnote" color="danger">
      {error}
    </Text>
  );
}

import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { Column, Row, useIsWideLayout, type SPACING } from '../../ui';

const MIN_COLUMN_WIDTH = 340;

/** Lays out `children` side by side on a wide screen, and stacked with `stackGap` on a phone. */
export function ResponsiveColumns({
  stackGap = 'lg',
  children,
}: PropsWithChildren<{ stackGap?: keyof typeof SPACING }>): ReactNode {
  if (!useIsWideLayout()) return <Column gap={stackGap}>{children}</Column>;
  return (
    <Row isWrapping gap="lg" style={{ alignItems: 'stretch' }}>
      {Children.map(
        children,
        (child) =>
          child && <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH }}>{child}</Column>,
      )}
    </Row>
  );
}

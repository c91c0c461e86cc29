import { Row, Stack, useLayout } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';

type ColumnsProps = {
  leading: ReactNode;
  /** Set when `leading` is too short to fill a column of an upright tablet. */
  isLandscapeOnly?: boolean;
  children: ReactNode;
};

/** `leading` is above `children` on a phone, and beside them on a tablet. */
export function Columns({ leading, isLandscapeOnly, children }: ColumnsProps): ReactElement {
  const { isWide, isLandscape } = useLayout();
  const hasColumns = isLandscapeOnly ? isLandscape : isWide;
  if (!hasColumns) {
    return (
      <>
        {leading}
        {children}
      </>
    );
  }
  return (
    <Row gap="x5" align="flex-start">
      <Stack isFlexible>{leading}</Stack>
      <Stack isFlexible>{children}</Stack>
    </Row>
  );
}

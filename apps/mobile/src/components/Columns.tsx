import { Row, Stack, useLayout } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { useHasColumns } from './useHasColumns';

type ColumnsProps = {
  leading: ReactNode;
  /** Set when `leading` is too short to fill a column of an upright tablet. */
  isLandscapeOnly?: boolean;
  children: ReactNode;
};

/** `leading` is beside `children` where two columns fit, and above them otherwise. */
export function Columns({ leading, isLandscapeOnly, children }: ColumnsProps): ReactElement {
  const { isLandscape } = useLayout();
  const hasColumns = useHasColumns() && (isLandscape || !isLandscapeOnly);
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

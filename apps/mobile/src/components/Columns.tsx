import { Row, Stack, useLayout } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';

/** `leading` is above `children` on a phone, and beside them on a tablet. */
export function Columns({ leading, children }: { leading: ReactNode; children: ReactNode }): ReactElement {
  if (!useLayout().isWide) {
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

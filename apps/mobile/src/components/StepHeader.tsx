import { ProgressBar, Row, Stack, type ForegroundColor } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { BackButton } from './BackButton';

type StepHeaderProps = { fraction: number; label: string; color?: ForegroundColor; children?: ReactNode };

/** The header of a flow with steps: close, progress, and `children` at the trailing edge. */
export function StepHeader({ children, ...progress }: StepHeaderProps): ReactElement {
  return (
    <Row>
      <BackButton kind="close" />
      <Stack isFlexible>
        <ProgressBar {...progress} />
      </Stack>
      {children}
    </Row>
  );
}

import { useLayout } from '@orbitling/ui';
import type { ComponentProps, ReactElement } from 'react';
import { Columns } from '../Columns';

/** `Columns` for a `SceneScreen`'s panel, which is too narrow for two of them in landscape. */
export function PanelColumns({ leading, children }: ComponentProps<typeof Columns>): ReactElement {
  if (!useLayout().isLandscape) return <Columns leading={leading}>{children}</Columns>;
  return (
    <>
      {leading}
      {children}
    </>
  );
}

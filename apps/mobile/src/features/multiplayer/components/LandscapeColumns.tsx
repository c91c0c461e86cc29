import { useLayout } from '@orbitling/ui';
import type { ComponentProps, ReactElement } from 'react';
import { Columns } from '../../../components/Columns';

/** `Columns` in landscape only: at the scale of a running game, half of an upright tablet is too narrow. */
export function LandscapeColumns(props: ComponentProps<typeof Columns>): ReactElement {
  if (useLayout().isLandscape) return <Columns {...props} />;
  return (
    <>
      {props.leading}
      {props.children}
    </>
  );
}

import { Grid, useLayout } from '@orbitling/ui';
import type { ReactElement, ReactNode } from 'react';
import { FlushListGroup } from '../FlushListGroup';
import { useHasColumns } from '../useHasColumns';

/** The `ListRow`s of a `SceneScreen`'s panel, in two columns on an upright tablet. */
export function PanelList({ children }: { children: ReactNode }): ReactElement {
  const { isLandscape } = useLayout();
  const hasColumns = useHasColumns() && !isLandscape;
  return <FlushListGroup>{hasColumns ? <Grid columnCount={2}>{children}</Grid> : children}</FlushListGroup>;
}

import { useLayout } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { Illustration } from './Illustration';

const ASPECT_RATIO = 1.4;

type StateArtworkName =
  | 'offline'
  | 'locked'
  | 'grown-ups'
  | 'no-camera'
  | 'no-wifi'
  | 'certificate'
  | 'reminder'
  | 'privacy'
  | 'backup'
  | 'calm-sky'
  | 'play-together'
  | 'family';

/** The picture of a `StateView` or a `Dialog`. */
export function StateArtwork({ name }: { name: StateArtworkName }): ReactElement {
  const { isCompact, isUprightTablet } = useLayout();
  const defaultWidth = isCompact ? 180 : 240;
  const width = isUprightTablet ? 340 : defaultWidth;
  return (
    <Illustration
      asset={`states/${name}`}
      style={{ width, maxWidth: '100%', height: width / ASPECT_RATIO, alignSelf: 'center' }}
    />
  );
}

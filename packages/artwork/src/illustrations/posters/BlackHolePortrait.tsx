import type { ReactElement } from 'react';
import { FirstPicture } from '../black-holes/FirstPicture';

export function BlackHolePortrait(): ReactElement {
  return <FirstPicture hasLeaderLines={false} />;
}

import type { ReactElement } from 'react';
import { SceneFrame } from '../../parts/core/frames';
import { Space } from '../../parts/core/sky';

export function VioletSky(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={25} />
    </SceneFrame>
  );
}

export function BlueSky(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={75} tone="blue" />
    </SceneFrame>
  );
}

export function TealSky(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={502} tone="teal" />
    </SceneFrame>
  );
}

export function MidnightSky(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={36} tone="midnight" />
    </SceneFrame>
  );
}

export function StarlessSky(): ReactElement {
  return (
    <SceneFrame>
      <Space seed={1} tone="midnight" starCount={0} />
    </SceneFrame>
  );
}

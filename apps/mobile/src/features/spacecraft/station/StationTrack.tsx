import { colors } from '@orbitling/ui';
import { Group, Points } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { GlobeView } from '../../../components/scene/globe-projection.rules';
import { getGroundTrack, projectTrack, type StationOrbit } from './orbit.rules';

const TRACK_SECONDS = 30 * 60;

export function StationTrack({ orbit, view }: { orbit: StationOrbit; view: DerivedValue<GlobeView> }): ReactElement {
  const pastTrack = useMemo(() => getGroundTrack(orbit, -TRACK_SECONDS), [orbit]);
  const futureTrack = useMemo(() => getGroundTrack(orbit, TRACK_SECONDS), [orbit]);
  const pastPoints = useDerivedValue(() => projectTrack(pastTrack, view.get()));
  const futurePoints = useDerivedValue(() => projectTrack(futureTrack, view.get()));
  return (
    <Group style="stroke" strokeCap="round" strokeWidth={3}>
      <Points points={futurePoints} mode="points" color={colors.foreground.reading} />
      <Points points={pastPoints} mode="lines" color={colors.foreground.primary} />
    </Group>
  );
}

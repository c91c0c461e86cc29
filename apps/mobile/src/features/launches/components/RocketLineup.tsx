import type { Size } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { ColumnScene } from '../../../components/scene/ColumnScene';
import { SCHOOL_BUS } from '../../asteroids/size-references.constants';
import { formatLength, type UnitSystem } from '../../settings/units.rules';
import { usePreferences } from '../../settings/usePreferences';
import type { Rocket } from '../launches.types';
import { ROCKETS } from '../rockets.rules';

const IMAGE_ASPECT_RATIO = 320 / 800;
const MIN_COLUMN_WIDTH = 80;
/** Of the scene's height, because a taller scene has wider rockets. */
const COLUMN_WIDTH_FRACTION = 0.15;
const MAX_HEIGHT_METERS = Math.max(...ROCKETS.map(({ heightMeters }) => heightMeters));

/** The imperial lines are at 100, 200 and 300 feet. */
const GRID_HEIGHTS_METERS: Record<UnitSystem, number[]> = {
  metric: [25, 50, 75, 100],
  imperial: [30.48, 60.96, 91.44],
};

type RocketLineupProps = { size: Size; selectedId: string; onSelect: (rocketId: string) => void };

/** Every rocket at one scale, with a school bus beside the selected one. */
export function RocketLineup({ size, selectedId, onSelect }: RocketLineupProps): ReactElement {
  const { unitSystem } = usePreferences();
  const gridLines = GRID_HEIGHTS_METERS[unitSystem].map((meters) => ({
    fraction: meters / MAX_HEIGHT_METERS,
    label: formatLength(meters, unitSystem),
  }));

  function renderRocket(rocket: Rocket, plotHeight: number): ReactElement {
    const pointsPerMeter = plotHeight / MAX_HEIGHT_METERS;
    const height = rocket.heightMeters * pointsPerMeter;
    return (
      <>
        <Illustration asset={rocket.imageAsset} style={{ width: height * IMAGE_ASPECT_RATIO, height }} />
        {rocket.id === selectedId && (
          <Illustration
            asset={SCHOOL_BUS.imageAsset}
            size={SCHOOL_BUS.sizeMeters * pointsPerMeter}
            style={styles.bus}
          />
        )}
      </>
    );
  }

  return (
    <ColumnScene
      size={size}
      skyAsset="launch-scenes/gallery-sky"
      groundAsset="launch-scenes/gallery-ground"
      gridLines={gridLines}
      minColumnWidth={Math.max(MIN_COLUMN_WIDTH, size.height * COLUMN_WIDTH_FRACTION)}
      items={ROCKETS}
      selectedId={selectedId}
      getLabel={({ name }) => name}
      renderItem={renderRocket}
      onSelect={onSelect}
    />
  );
}

const styles = StyleSheet.create({
  bus: { position: 'absolute', left: '72%', bottom: 0 },
});

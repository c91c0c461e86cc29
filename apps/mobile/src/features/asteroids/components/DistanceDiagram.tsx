import { colors, type Size } from '@orbitling/ui';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../../../components/Illustration';
import { ColumnScene, type GridLine } from '../../../components/scene/ColumnScene';
import { useNow } from '../../../platform/useNow';
import { formatApproachDay } from '../approach-text.rules';
import { asteroidsMessages as messages } from '../asteroids.messages';
import { getDiagramFraction, getRockAsset, toLunarDistances } from '../asteroids.rules';
import type { CloseApproach } from '../asteroids.types';

const GRID_LINES: GridLine[] = [
  { fraction: getDiagramFraction(1), label: messages.moon, imageAsset: 'objects/moon' },
  ...[5, 10, 20].map((distance) => ({
    fraction: getDiagramFraction(distance),
    label: messages.gridDistance(distance),
  })),
];

const MIN_COLUMN_WIDTH = 64;
const MIN_ROCK_SIZE = 22;
const MAX_ROCK_SIZE = 58;
/** The points that a rock gains each time its diameter grows tenfold. */
const ROCK_SIZE_STEP = 13;

function renderAsteroid(approach: CloseApproach, plotHeight: number): ReactElement {
  const height = getDiagramFraction(toLunarDistances(approach.distanceKm)) * plotHeight;
  const orderOfMagnitude = Math.max(0, Math.log10(approach.diameterMeters ?? 1));
  const size = Math.min(MAX_ROCK_SIZE, MIN_ROCK_SIZE + ROCK_SIZE_STEP * orderOfMagnitude);
  return (
    <>
      <View style={[styles.distanceLine, { height }]} />
      <Illustration
        asset={getRockAsset(approach)}
        description={approach.name}
        size={size}
        style={[styles.rock, { bottom: height - size / 2 }]}
      />
    </>
  );
}

type DistanceDiagramProps = {
  size: Size;
  approaches: readonly CloseApproach[];
  selectedId: string | null;
  onSelect: (approachId: string) => void;
};

/** Each asteroid's closest distance above Earth, beside the Moon's, in order of date. */
export function DistanceDiagram({ size, approaches, selectedId, onSelect }: DistanceDiagramProps): ReactElement {
  const now = useNow();
  return (
    <ColumnScene
      size={size}
      skyAsset="close-approaches/diagram-sky"
      groundAsset="close-approaches/diagram-earth"
      gridLines={GRID_LINES}
      minColumnWidth={MIN_COLUMN_WIDTH}
      items={approaches}
      selectedId={selectedId}
      getLabel={(approach) => formatApproachDay(approach, now)}
      renderItem={renderAsteroid}
      onSelect={onSelect}
    />
  );
}

const styles = StyleSheet.create({
  distanceLine: { width: 2, opacity: 0.35, backgroundColor: colors.foreground.cyan },
  rock: { position: 'absolute' },
});

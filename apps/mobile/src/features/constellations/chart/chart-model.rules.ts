import { getBoundingCone, type Cone } from '../../../components/scene/sky-culling.rules';
import { createFrameView, unprojectPoint } from '../../../components/scene/sky-projection.rules';
import type { Direction } from '../../../components/scene/sky-projection.types';
import type { Point } from '../../../platform/point.rules';
import { getFigureAsset, getStar, STAR_NAMES } from '../catalog.rules';
import type { Constellation } from '../constellations.types';
import { FIGURE_IMAGE_SIZE } from './chart.constants';

const MESH_CELL_COUNT = 4;
const MESH_SIDE = MESH_CELL_COUNT + 1;
const CONSTELLATION_LABEL_OFFSET = -10;
const STAR_LABEL_OFFSET = 18;
/** These set the scale from which a label is shown, by the magnitude of its (brightest) star. */
const CONSTELLATION_SCALE_PER_MAGNITUDE = 170;
const ZERO_MAGNITUDE_STAR_SCALE = 330;
const STAR_SCALE_RATIO_PER_MAGNITUDE = 1.75;

/** The vertices of the grid on which a figure is warped, in pixels of its image. */
export const MESH_IMAGE_POINTS: Point[] = Array.from({ length: MESH_SIDE ** 2 }, (_, index) => ({
  x: ((index % MESH_SIDE) / MESH_CELL_COUNT) * FIGURE_IMAGE_SIZE,
  y: (Math.floor(index / MESH_SIDE) / MESH_CELL_COUNT) * FIGURE_IMAGE_SIZE,
}));

/** Two triangles per cell, as indexes into `MESH_IMAGE_POINTS`. */
export const MESH_TRIANGLES: number[] = Array.from({ length: MESH_CELL_COUNT ** 2 }, (_, cellIndex) => {
  const topLeft = cellIndex + Math.floor(cellIndex / MESH_CELL_COUNT);
  const bottomLeft = topLeft + MESH_SIDE;
  return [topLeft, topLeft + 1, bottomLeft, topLeft + 1, bottomLeft + 1, bottomLeft];
}).flat();

/** The stars and lines of a constellation, without the text that the UI thread does not need. */
export type Pattern = {
  id: string;
  bounds: Cone;
  stars: Direction[];
  /** Indexes into `stars`. */
  lines: { startIndex: number; endIndex: number }[];
};

/** `id` is the constellation's. `mesh` has a direction for each of `MESH_IMAGE_POINTS`. */
export type Figure = { id: string; bounds: Cone; center: Direction; imageAsset: string; mesh: Direction[] };

export type LabelKind = 'constellation' | 'star' | 'body' | 'compass';

export type LabelSource = {
  text: string;
  kind: LabelKind;
  direction: Direction;
  /** From the projected `direction` down to the baseline, in points. */
  offsetY: number;
  /** The label is hidden below this `SkyView.scale`. */
  minimumScale: number;
  constellationId?: string;
};

export type ChartModel = {
  patterns: Pattern[];
  figures: Figure[];
  /** Where two overlap, the earlier one is shown. */
  labels: LabelSource[];
};

function createPattern({ id, starIndexes, lines }: Constellation): Pattern {
  const stars = starIndexes.map((starIndex) => getStar(starIndex).direction);
  return {
    id,
    bounds: getBoundingCone(stars),
    stars,
    lines: lines.map(([start, end]) => ({
      startIndex: starIndexes.indexOf(start),
      endIndex: starIndexes.indexOf(end),
    })),
  };
}

function createFigure(constellation: Constellation): Figure {
  const { id, center, frame } = constellation;
  const imageView = createFrameView(frame, FIGURE_IMAGE_SIZE);
  const mesh = MESH_IMAGE_POINTS.map((point) => unprojectPoint(point, imageView));
  return { id, bounds: getBoundingCone(mesh), center, imageAsset: getFigureAsset(constellation), mesh };
}

/** The names of faint constellations appear as the view zooms in. */
function createConstellationLabel({
  id,
  name,
  labelDirection,
  hasFigure,
  brightestStarIndex,
}: Constellation): LabelSource {
  const minimumScale = hasFigure ? 0 : CONSTELLATION_SCALE_PER_MAGNITUDE * getStar(brightestStarIndex).magnitude;
  return {
    text: name,
    kind: 'constellation',
    direction: labelDirection,
    offsetY: CONSTELLATION_LABEL_OFFSET,
    minimumScale,
    constellationId: id,
  };
}

function createStarLabel([starIndex, name]: [number, string]): LabelSource {
  const { direction, magnitude } = getStar(starIndex);
  return {
    text: name,
    kind: 'star',
    direction,
    offsetY: STAR_LABEL_OFFSET,
    minimumScale: ZERO_MAGNITUDE_STAR_SCALE * STAR_SCALE_RATIO_PER_MAGNITUDE ** magnitude,
  };
}

export function createChartModel(constellations: Constellation[]): ChartModel {
  const labels = [...constellations.map(createConstellationLabel), ...[...STAR_NAMES].map(createStarLabel)];
  return {
    patterns: constellations.map(createPattern),
    figures: constellations.filter(({ hasFigure }) => hasFigure).map(createFigure),
    labels: labels.sort((first, second) => first.minimumScale - second.minimumScale),
  };
}

import {
  blendDirections,
  createHorizonView,
  getSkyDirection,
  projectDirection,
} from '../../../components/scene/sky-projection.rules';
import type { Direction, SkyView } from '../../../components/scene/sky-projection.types';
import { RADIANS_PER_DEGREE } from '../../../platform/angle.rules';
import { getDistance, type Point } from '../../../platform/point.rules';
import { getDotProduct } from '../../../platform/vector.rules';
import { constellationMessages } from '../constellations.messages';
import type { Night, SkyBody, SkyState } from '../constellations.types';
import { getBodyDirection, getHorizonAxes } from '../night.rules';
import type { ChartModel, LabelSource, Pattern } from './chart-model.rules';
import { layOutLabels, type ChartLabel, type TextWidths } from './label-layout.rules';

const COMPASS_POINTS = constellationMessages.compassPoints;
const COMPASS_LABEL_OFFSET = 32;
const BODY_LABEL_OFFSET = 13;
/** Points between a star and the end of its line. */
const LINE_GAP = 5;
/** The ends of a line directly behind the observer project to opposite sides of the screen. */
const MINIMUM_LINE_DEPTH = -0.85;
/** Sines of altitudes in the ground shader: of its mountains, and of the view that starts to see through them. */
const SKYLINE_SINE = 0.04;
const TRANSLUCENT_GROUND_SINE = 0.17;
const FIGURE_OPACITY = 0.5;
const SELECTED_FIGURE_OPACITY = 0.68;
const BACKGROUND_FIGURE_OPACITY = 0.12;
/** Figures fade out toward this angle from the center of the view, in radians. */
const FIGURE_FADE_ANGLE = 80 * RADIANS_PER_DEGREE;

/** `azimuth` and `altitude` are in degrees. */
export type CameraState = { azimuth: number; altitude: number; scale: number; minute: number };

export type ChartScene = {
  model: ChartModel;
  night: Night;
  width: number;
  height: number;
  /** The height of the controls that cover the top of the chart. */
  topInset: number;
  textWidths: TextWidths;
  selectedId: string | undefined;
};

export type ChartFigure = { imageAsset: string; vertices: Point[]; opacity: number };

export type ChartBody = Point & {
  body: SkyBody;
  /** Degrees clockwise from the positive x axis, toward the Sun. */
  sunAngle: number;
  /** 1 beside the Sun and -1 opposite it. */
  elongationCosine: number;
};

export type ChartLayout = {
  sky: SkyState;
  /** Each two of `linePoints` are the ends of a line. It is never empty, which native Skia would reject. */
  patterns: { id: string; linePoints: Point[] }[];
  figures: ChartFigure[];
  bodies: ChartBody[];
  labels: ChartLabel[];
};

function projectLines({ lines }: Pattern, view: SkyView): Point[] {
  'worklet';
  const points: Point[] = [];
  for (const line of lines) {
    const depth = Math.min(getDotProduct(line.start, view.forward), getDotProduct(line.end, view.forward));
    if (depth < MINIMUM_LINE_DEPTH) continue;
    const start = projectDirection(line.start, view);
    const end = projectDirection(line.end, view);
    const gapFraction = Math.min(LINE_GAP / getDistance(start, end), 0.25);
    const gapX = (end.x - start.x) * gapFraction;
    const gapY = (end.y - start.y) * gapFraction;
    points.push({ x: start.x + gapX, y: start.y + gapY }, { x: end.x - gapX, y: end.y - gapY });
  }
  return points;
}

function getAngleFromCenter(direction: Direction, view: SkyView): number {
  'worklet';
  return Math.acos(Math.min(1, getDotProduct(direction, view.forward)));
}

function getFigureOpacity({ id, center }: Pattern, view: SkyView, selectedId: string | undefined): number {
  'worklet';
  if (id === selectedId) return SELECTED_FIGURE_OPACITY;
  const closeness = Math.min(1, 2 * (1 - getAngleFromCenter(center, view) / FIGURE_FADE_ANGLE));
  return closeness * (selectedId ? BACKGROUND_FIGURE_OPACITY : FIGURE_OPACITY);
}

function layOutFigures(patterns: Pattern[], view: SkyView, selectedId: string | undefined): ChartFigure[] {
  'worklet';
  return patterns.flatMap((pattern) => {
    const opacity = getFigureOpacity(pattern, view, selectedId);
    if (!pattern.figure || opacity <= 0) return [];
    const vertices = pattern.figure.mesh.map((direction) => projectDirection(direction, view));
    return { imageAsset: pattern.figure.imageAsset, vertices, opacity };
  });
}

function layOutBody(body: SkyBody, direction: Direction, { view, sunDirection }: SkyState): ChartBody {
  'worklet';
  const { x, y } = projectDirection(direction, view);
  const sunward = projectDirection(blendDirections([direction, sunDirection], [1, 0.01]), view);
  const sunAngle = Math.atan2(sunward.y - y, sunward.x - x) / RADIANS_PER_DEGREE;
  return { body, x, y, sunAngle, elongationCosine: getDotProduct(direction, sunDirection) };
}

/** Leaves out what opaque ground hides, and the selected constellation's name, which would cover its figure. */
function selectLabels(
  sources: LabelSource[],
  { view, horizon }: SkyState,
  selectedId: string | undefined,
): LabelSource[] {
  'worklet';
  const zenith = horizon[2];
  const isGroundTranslucent = getDotProduct(view.forward, zenith) < TRANSLUCENT_GROUND_SINE;
  return sources
    .filter(({ constellationId }) => selectedId === undefined || constellationId !== selectedId)
    .filter(({ direction }) => isGroundTranslucent || getDotProduct(direction, zenith) > SKYLINE_SINE);
}

/** Everything that JavaScript computes for one frame. The sky shader projects the stars. */
export function layOutChart(scene: ChartScene, camera: CameraState): ChartLayout {
  'worklet';
  const { model, night, width, height, topInset, selectedId } = scene;
  const horizon = getHorizonAxes(night, camera.minute);
  const center = { x: width / 2, y: height / 2 + topInset / 3 };
  const view = createHorizonView(horizon, camera, camera.scale, center);
  const sky = { view, horizon, sunDirection: getBodyDirection(night.sun, night, camera.minute) };
  const cornerAngle = 2 * Math.atan(Math.hypot(center.x, center.y) / view.scale);

  const patterns = model.patterns.filter(
    (pattern) => getAngleFromCenter(pattern.center, view) < cornerAngle + pattern.radius,
  );
  const bodies = [night.sun, ...night.bodies]
    .map((body) => ({ body, direction: getBodyDirection(body, night, camera.minute) }))
    .filter(({ direction }) => getAngleFromCenter(direction, view) < cornerAngle);
  const bodyLabels = bodies.map(({ body, direction }): LabelSource => ({
    text: body.name,
    kind: 'body',
    direction,
    offsetY: body.markerSize / 2 + BODY_LABEL_OFFSET,
    minimumScale: 0,
  }));
  const compassLabels = COMPASS_POINTS.map((text, index): LabelSource => ({
    text,
    kind: 'compass',
    direction: getSkyDirection(horizon, index * 45, 0),
    offsetY: COMPASS_LABEL_OFFSET,
    minimumScale: 0,
  }));

  const skyLabels = selectLabels([...bodyLabels, ...model.labels], sky, selectedId);

  return {
    sky,
    patterns: patterns
      .map((pattern) => ({ id: pattern.id, linePoints: projectLines(pattern, view) }))
      .filter(({ linePoints }) => linePoints.length > 0),
    figures: layOutFigures(patterns, view, selectedId),
    bodies: bodies.map(({ body, direction }) => layOutBody(body, direction, sky)),
    labels: layOutLabels([...compassLabels, ...skyLabels], view, scene),
  };
}

import {
  getAngleBetween,
  getCornerAngle,
  getViewCones,
  selectInView,
} from '../../../components/scene/sky-culling.rules';
import {
  blendDirections,
  createHorizonView,
  createSkyProjection,
  getSkyDirection,
} from '../../../components/scene/sky-projection.rules';
import type { Direction, SkyProjection, SkyView } from '../../../components/scene/sky-projection.types';
import { RADIANS_PER_DEGREE } from '../../../platform/angle.rules';
import type { Point } from '../../../platform/point.rules';
import { getDotProduct } from '../../../platform/vector.rules';
import { COMPASS_POINTS } from '../../observer-location/observer-location.messages';
import type { Night, SkyBody, SkyState } from '../constellations.types';
import { getBodyDirection, getHorizonAxes } from '../night.rules';
import type { ChartModel, Figure, LabelSource } from './chart-model.rules';
import { layOutLabels, type ChartLabel, type TextWidths } from './label-layout.rules';
import { layOutPatterns, type ChartPattern } from './line-layout.rules';

const COMPASS_LABEL_OFFSET = 32;
const BODY_LABEL_OFFSET = 13;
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
  labelScale: number;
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
  patterns: ChartPattern[];
  figures: ChartFigure[];
  bodies: ChartBody[];
  labels: ChartLabel[];
};

function getFigureOpacity({ id, center }: Figure, view: SkyView, selectedId: string | undefined): number {
  'worklet';
  if (id === selectedId) return SELECTED_FIGURE_OPACITY;
  const closeness = Math.min(1, 2 * (1 - getAngleBetween(center, view.forward) / FIGURE_FADE_ANGLE));
  return closeness * (selectedId ? BACKGROUND_FIGURE_OPACITY : FIGURE_OPACITY);
}

function layOutFigures(figures: Figure[], view: SkyView, selectedId: string | undefined): ChartFigure[] {
  'worklet';
  const project = createSkyProjection(view);
  return figures.flatMap((figure) => {
    const opacity = getFigureOpacity(figure, view, selectedId);
    return opacity > 0 ? { imageAsset: figure.imageAsset, vertices: figure.mesh.map(project), opacity } : [];
  });
}

function layOutBody(body: SkyBody, direction: Direction, sunDirection: Direction, project: SkyProjection): ChartBody {
  'worklet';
  const { x, y } = project(direction);
  const sunward = project(blendDirections([direction, sunDirection], [1, 0.01]));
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
  const project = createSkyProjection(view);
  const viewCones = getViewCones(view, width, height);
  const cornerAngle = getCornerAngle(view, width, height);

  const bodies = [night.sun, ...night.bodies]
    .map((body) => ({ body, direction: getBodyDirection(body, night, camera.minute) }))
    .filter(({ direction }) => getAngleBetween(direction, view.forward) < cornerAngle);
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
    patterns: layOutPatterns(selectInView(model.patterns, viewCones), view, width, height),
    figures: layOutFigures(selectInView(model.figures, viewCones), view, selectedId),
    bodies: bodies.map(({ body, direction }) => layOutBody(body, direction, sky.sunDirection, project)),
    labels: layOutLabels([...compassLabels, ...skyLabels], view, scene),
  };
}

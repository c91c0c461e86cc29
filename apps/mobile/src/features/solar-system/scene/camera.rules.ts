import { getViewAxes } from '../../../components/scene/globe-projection.rules';
import { clampValue, interpolateGeometrically } from '../../../platform/interpolation.rules';
import type { Point } from '../../../platform/point.rules';
import { addScaledVector, subtractVectors, type Vector } from '../../../platform/vector.rules';
import type { Ephemeris } from '../ephemeris/position.rules';
import type { BodyId } from '../solar-system.types';
import { APPEARANCES } from './appearance.constants';
import { getMapPosition, KM_PER_MAP_UNIT } from './scale.rules';
import type { CameraState, FrameState, View } from './scene.types';
import { interpolateFraming } from './transition.rules';

const MIN_ZOOM = 0.6;
const MAX_SCHEMATIC_ZOOM = 45;
const MAX_TRUE_ZOOM = 3e6;
/** In map units: a little beyond Pluto's aphelion. */
const MAX_PAN = 1.7;
const MIN_LATITUDE = 4;
const DEGREES_PER_POINT = 0.35;

export const INITIAL_CAMERA: CameraState = {
  selectedId: null,
  longitude: -12,
  latitude: 50,
  pan: { x: 0, y: 0 },
  zoomFactor: 1,
  origin: { selectedId: null, offset: [0, 0, 0], zoom: 1 },
};

function getSelectionZoom({ camera, trueScaleFraction }: FrameState): number {
  'worklet';
  if (camera.selectedId === null) return 1;
  const { schematicZoom, framedRadiusKm } = APPEARANCES[camera.selectedId];
  return interpolateGeometrically(schematicZoom, KM_PER_MAP_UNIT / framedRadiusKm, trueScaleFraction);
}

function clampZoom(zoom: number, trueScaleFraction: number): number {
  'worklet';
  return clampValue(zoom, MIN_ZOOM, interpolateGeometrically(MAX_SCHEMATIC_ZOOM, MAX_TRUE_ZOOM, trueScaleFraction));
}

function getZoom(state: FrameState): number {
  'worklet';
  return clampZoom(getSelectionZoom(state) * state.camera.zoomFactor, state.trueScaleFraction);
}

/** The map position that the camera follows. The belt surrounds the Sun, so it is framed around the Sun. */
function getAnchor(ephemeris: Ephemeris, selectedId: BodyId | null, zoom: number, state: FrameState): Vector {
  'worklet';
  const anchorId = selectedId === null || selectedId === 'asteroid-belt' ? 'sun' : selectedId;
  return getMapPosition(ephemeris, anchorId, state.day, { trueScaleFraction: state.trueScaleFraction, zoom });
}

export function getView(ephemeris: Ephemeris, state: FrameState): View {
  'worklet';
  const { camera, viewport, trueScaleFraction, transitionFraction } = state;
  const { selectedId, latitude, longitude, pan, origin } = camera;
  const axes = getViewAxes({ latitude, longitude, roll: 0 });
  const zoom = getZoom(state);
  const unitsPerPoint = 1 / (viewport.radius * zoom);
  const anchor = getAnchor(ephemeris, selectedId, zoom, state);
  const center = addScaledVector(
    addScaledVector(anchor, axes.right, -pan.x * unitsPerPoint),
    axes.up,
    pan.y * unitsPerPoint,
  );

  let framing = { center, zoom };
  if (transitionFraction < 1) {
    const originCenter = addScaledVector(getAnchor(ephemeris, origin.selectedId, origin.zoom, state), origin.offset, 1);
    framing = interpolateFraming({ center: originCenter, zoom: origin.zoom }, framing, transitionFraction);
  }
  return { ...axes, ...framing, trueScaleFraction, pointsPerUnit: viewport.radius * framing.zoom, viewport };
}

/** The current view as the origin of a new transition, so that interrupting another one causes no jump. */
export function getTransitionOrigin(ephemeris: Ephemeris, state: FrameState): CameraState['origin'] {
  'worklet';
  const { selectedId } = state.camera;
  const { center, zoom } = getView(ephemeris, state);
  return { selectedId, offset: subtractVectors(center, getAnchor(ephemeris, selectedId, zoom, state)), zoom };
}

export function frameSelection(camera: CameraState, selectedId: BodyId | null): CameraState {
  'worklet';
  return { ...camera, selectedId, pan: { x: 0, y: 0 }, zoomFactor: 1 };
}

/** The near side of the map follows `drag`, which is in points. */
export function rotateCamera(camera: CameraState, drag: Point): CameraState {
  'worklet';
  return {
    ...camera,
    longitude: camera.longitude - drag.x * DEGREES_PER_POINT,
    latitude: clampValue(camera.latitude + drag.y * DEGREES_PER_POINT, MIN_LATITUDE, 90),
  };
}

export function panCamera(state: FrameState, drag: Point): CameraState {
  'worklet';
  const { camera, viewport } = state;
  const limit = MAX_PAN * viewport.radius * getZoom(state);
  return {
    ...camera,
    pan: { x: clampValue(camera.pan.x + drag.x, -limit, limit), y: clampValue(camera.pan.y + drag.y, -limit, limit) },
  };
}

/** The map position under `focalPoint` stays under it. */
export function zoomCamera(state: FrameState, ratio: number, focalPoint: Point): CameraState {
  'worklet';
  const { camera, viewport, trueScaleFraction } = state;
  const zoom = clampZoom(getZoom(state) * ratio, trueScaleFraction);
  const appliedRatio = zoom / getZoom(state);
  return {
    ...camera,
    zoomFactor: zoom / getSelectionZoom(state),
    pan: {
      x: camera.pan.x * appliedRatio + (focalPoint.x - viewport.center.x) * (1 - appliedRatio),
      y: camera.pan.y * appliedRatio + (focalPoint.y - viewport.center.y) * (1 - appliedRatio),
    },
  };
}

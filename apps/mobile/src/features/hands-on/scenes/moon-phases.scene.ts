import type { Painter } from '../../../components/scene/painter.types';
import { getDirection, getPolarPoint } from '../../../platform/point.rules';
import { getLapFraction, getOrbitPoint } from '../geometry.rules';
import { moonPhasesMessages as messages } from '../hands-on.messages';
import type { HandsOnScene, SceneTouch } from '../hands-on.types';
import { getMoonLighting, getPhaseIndex } from '../physics/phases.rules';
import { PALETTE, SUN_ASSET } from './scenes.constants';
import { drawArrow, drawBody, drawDragRing, drawNightSide, drawOrbit, drawSun } from './shapes';

type State = { lapFraction: number };

const ASSETS = { sky: 'hands-on/blue-sky', earth: 'hands-on/polar-earth', moon: 'objects/full-moon' };
const ORBIT = { x: 178, y: 298, radiusX: 100, radiusY: 100 };
const SUN = { x: -44, y: ORBIT.y, radius: 72 };
const EARTH_RADIUS = 34;
const MOON_RADIUS = 21;
const EARTH_VIEW = { x: 326, y: 176, radius: 58, moonRadius: 45 };
const SUNLIGHT_FROM_LEFT = { litFraction: 0.5, lightDirection: Math.PI };
const FULL_MOON_INDEX = 4;

function drawEarthView(painter: Painter, lapFraction: number): void {
  'worklet';
  painter.drawCircle(EARTH_VIEW, EARTH_VIEW.radius, { color: PALETTE.shadow });
  drawBody(painter, ASSETS.moon, EARTH_VIEW, EARTH_VIEW.moonRadius);
  drawNightSide(painter, EARTH_VIEW, EARTH_VIEW.moonRadius, getMoonLighting(lapFraction), 0.92);
  painter.drawCircle(EARTH_VIEW, EARTH_VIEW.radius, { color: PALETTE.cyan, strokeWidth: 3.5 });
  painter.drawLabel(messages.view, { x: EARTH_VIEW.x + 12, y: EARTH_VIEW.y + EARTH_VIEW.radius + 6 });
}

function drawScene(painter: Painter, { lapFraction }: State): void {
  'worklet';
  const moon = getOrbitPoint(ORBIT, lapFraction);
  const moonEdges = [-1, 1].map((side) =>
    getPolarPoint(moon, side * MOON_RADIUS, getDirection(ORBIT, moon) + Math.PI / 2),
  );
  painter.drawBackground(ASSETS.sky);
  drawSun(painter, SUN, SUN.radius);
  for (const y of [SUN.y - 112, SUN.y - 76, SUN.y + 76, SUN.y + 112]) {
    drawArrow(painter, { x: 22, y }, { x: 62, y }, { color: PALETTE.gold });
  }
  drawOrbit(painter, ORBIT);
  drawEarthView(painter, lapFraction);
  painter.drawPath([ORBIT, ...moonEdges], { color: PALETTE.cyan, opacity: 0.3 });
  drawBody(painter, ASSETS.earth, ORBIT, EARTH_RADIUS);
  drawNightSide(painter, ORBIT, EARTH_RADIUS, SUNLIGHT_FROM_LEFT, 0.66);
  drawBody(painter, ASSETS.moon, moon, MOON_RADIUS, getDirection(ORBIT, moon));
  drawNightSide(painter, moon, MOON_RADIUS, SUNLIGHT_FROM_LEFT, 0.82);
  drawDragRing(painter, moon, MOON_RADIUS + 6);
}

function getCaption({ lapFraction }: State): string {
  'worklet';
  return messages.phases[getPhaseIndex(lapFraction)] ?? '';
}

function isGoalReached({ lapFraction }: State): boolean {
  'worklet';
  return getPhaseIndex(lapFraction) === FULL_MOON_INDEX;
}

function onDrag({ point }: SceneTouch<State>): Partial<State> {
  'worklet';
  return { lapFraction: getLapFraction(ORBIT, point) };
}

export const MOON_PHASES_SCENE: HandsOnScene<State> = {
  description: messages.description,
  initialState: { lapFraction: 0.14 },
  assets: [SUN_ASSET, ...Object.values(ASSETS)],
  hint: { from: getOrbitPoint(ORBIT, 0.14), to: getOrbitPoint(ORBIT, 0.3) },
  drawScene,
  getCaption,
  isGoalReached,
  onDrag,
  sliders: [
    {
      field: 'lapFraction',
      label: messages.moon,
      minimum: 0,
      maximum: 1,
      formatValue: (lapFraction) => getCaption({ lapFraction }),
    },
  ],
};

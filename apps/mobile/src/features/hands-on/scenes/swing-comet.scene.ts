import type { Painter } from '../../../components/scene/painter.types';
import { interpolateValue } from '../../../platform/interpolation.rules';
import { getDistance, getPolarPoint } from '../../../platform/point.rules';
import { getLapFraction, getOrbitPoint } from '../geometry.rules';
import { swingCometMessages as messages } from '../hands-on.messages';
import type { HandsOnScene, SceneTouch } from '../hands-on.types';
import { getComet, getCometLeg, getSunPosition } from '../physics/comet.rules';
import { PALETTE, SUN_ASSET } from './scenes.constants';
import { drawArrow, drawDragRing, drawOrbit, drawSun } from './shapes';

type State = { tripFraction: number };

const ASSETS = { sky: 'hands-on/violet-sky', head: 'hands-on/comet-head', tails: 'hands-on/comet-tails' };
const ORBIT = { x: 240, y: 268, radiusX: 128, radiusY: 101 };
const SUN = getSunPosition(ORBIT);
const SUN_RADIUS = 24;
const LONGEST_TAIL = 165;
const DIRECTION_MARK_FRACTIONS = [0.14, 0.36, 0.62, 0.88];
const WIND_ARROW = { firstDistance: 36, length: 20, spacing: 32 };

function drawScene(painter: Painter, { tripFraction }: State): void {
  'worklet';
  const { position, tailDirection, tailLength } = getComet(ORBIT, tripFraction);
  const length = LONGEST_TAIL * tailLength;
  painter.drawBackground(ASSETS.sky);
  drawOrbit(painter, ORBIT);
  for (const fraction of DIRECTION_MARK_FRACTIONS) {
    drawArrow(painter, getOrbitPoint(ORBIT, fraction), getOrbitPoint(ORBIT, fraction + 0.002), {
      color: PALETTE.violet,
    });
  }
  drawSun(painter, SUN, SUN_RADIUS);
  const lastDistance = getDistance(SUN, position) - WIND_ARROW.length - 24;
  for (let distance = WIND_ARROW.firstDistance; distance < lastDistance; distance += WIND_ARROW.spacing) {
    const from = getPolarPoint(SUN, distance, tailDirection);
    const style = { color: PALETTE.gold, opacity: Math.sqrt(WIND_ARROW.firstDistance / distance) };
    drawArrow(painter, from, getPolarPoint(from, WIND_ARROW.length, tailDirection), style);
  }
  painter.drawSprite(ASSETS.tails, getPolarPoint(position, length / 2, tailDirection), {
    width: length,
    height: interpolateValue(50, 120, tailLength),
    rotation: tailDirection,
    opacity: Math.min(1, 6 * tailLength ** 2),
  });
  painter.drawSprite(ASSETS.head, position, { width: interpolateValue(36, 60, tailLength) });
  drawDragRing(painter, position, 21);
}

function getCaption({ tripFraction }: State): string {
  'worklet';
  return messages.legs[getCometLeg(tripFraction)];
}

function onDrag({ point }: SceneTouch<State>): Partial<State> {
  'worklet';
  return { tripFraction: (getLapFraction(ORBIT, point) + 0.5) % 1 };
}

export const SWING_COMET_SCENE: HandsOnScene<State> = {
  description: messages.description,
  initialState: { tripFraction: 0.27 },
  assets: [SUN_ASSET, ...Object.values(ASSETS)],
  hint: { from: getComet(ORBIT, 0.27).position, to: getComet(ORBIT, 0.38).position },
  drawScene,
  getCaption,
  onDrag,
  sliders: [
    {
      field: 'tripFraction',
      label: messages.comet,
      minimum: 0,
      maximum: 1,
      formatValue: (tripFraction) => getCaption({ tripFraction }),
    },
  ],
};

import { getNoise } from '../../../components/scene/noise.rules';
import type { Painter, ShapeStyle } from '../../../components/scene/painter.types';
import { clampValue, interpolateValue } from '../../../platform/interpolation.rules';
import { sampleCurve, type Point } from '../../../platform/point.rules';
import { getOrbitPoint } from '../geometry.rules';
import { formatPercentage, solarStormMessages as messages } from '../hands-on.messages';
import type { HandsOnScene, SceneTouch } from '../hands-on.types';
import {
  getAuroraBrightness,
  getDeflectedOffset,
  getShieldHalfWidth,
  getStandoffRatio,
  getStormStage,
  STORM_TIMELINE,
} from '../physics/magnetosphere.rules';
import { PALETTE, SUN_ASSET } from './scenes.constants';
import { drawBody, drawKnob, drawSun } from './shapes';

type State = { strength: number; stormSeconds: number; windSeconds: number };

const ASSETS = { sky: 'hands-on/violet-sky', earth: 'objects/earth' };
const SUN = { x: -10, y: 272, radius: 72 };
const EARTH = { x: 292, y: 272, radius: 36 };
const CALM_STANDOFF = 98;
/** Particles turn at the bow shock, this far ahead of the field's boundary. */
const BOW_SHOCK_GAP = 9;
const STREAM = { startX: 20, length: 400, windSpeed: 45, stormSpeed: 170 };
const WIND_PARTICLE_COUNT = 40;
const STORM_PARTICLE_COUNT = 90;
const LOOP = { baseX: 62, maximumLength: 100 };
const MINIMUM_STRENGTH = 0.25;

function drawParticle(painter: Painter, x: number, seed: number, standoff: number, style: ShapeStyle): void {
  'worklet';
  if (x < STREAM.startX || x > STREAM.startX + STREAM.length) return;
  const points = [x - 7, x].map((pointX) => {
    const startOffset = (getNoise(seed) - 0.5) * (100 + pointX * 0.45);
    return { x: pointX, y: EARTH.y + getDeflectedOffset(startOffset, pointX - EARTH.x, standoff + BOW_SHOCK_GAP) };
  });
  painter.drawPath(points, style);
}

function drawParticles(painter: Painter, { strength, stormSeconds, windSeconds }: State, standoff: number): void {
  'worklet';
  for (let index = 0; index < WIND_PARTICLE_COUNT; index += 1) {
    const distance = ((index / WIND_PARTICLE_COUNT) * STREAM.length + windSeconds * STREAM.windSpeed) % STREAM.length;
    drawParticle(painter, STREAM.startX + distance, index, standoff, {
      color: PALETTE.gold,
      opacity: 0.85,
      strokeWidth: 2.4,
    });
  }
  for (let index = 0; index < STORM_PARTICLE_COUNT * strength; index += 1) {
    const delaySeconds = getNoise(index + 0.5) * (STORM_TIMELINE.passing - STORM_TIMELINE.arrival);
    const x = STREAM.startX + (stormSeconds - delaySeconds) * STREAM.stormSpeed;
    drawParticle(painter, x, index, standoff, {
      color: index % 3 === 0 ? PALETTE.cream : PALETTE.orange,
      strokeWidth: 4,
    });
  }
}

/** One loop of a dipole field, r = L cos²(latitude). A negative `reach` points toward the Sun. */
function getFieldLine(reach: number, height: number): Point[] {
  'worklet';
  return sampleCurve(28, (fraction) => {
    const latitude = (fraction - 0.5) * Math.PI * 0.8;
    const radius = Math.cos(latitude) ** 2;
    return { x: EARTH.x + reach * radius * Math.cos(latitude) ** 3, y: EARTH.y + height * radius * Math.sin(latitude) };
  });
}

function drawShield(painter: Painter, standoff: number): void {
  'worklet';
  const boundary = sampleCurve(40, (fraction) => {
    const side = 2 * fraction - 1;
    const x = interpolateValue(-standoff, 130, side ** 2);
    return { x: EARTH.x + x, y: EARTH.y + Math.sign(side) * getShieldHalfWidth(x, standoff) };
  });
  painter.drawPath(boundary, { color: PALETTE.sky, opacity: 0.22 });
  painter.drawPath(boundary, { color: PALETTE.cyan, opacity: 0.22, strokeWidth: 13 });
  painter.drawPath(boundary, { color: PALETTE.cyan, strokeWidth: 3.5 });
  for (const size of [0.66, 0.86]) {
    const style = { color: PALETTE.cyan, opacity: 0.6, strokeWidth: 2 };
    painter.drawPath(getFieldLine(-size * standoff, size * (standoff + 62)), style);
    painter.drawPath(getFieldLine(size * (240 - standoff), size * (standoff + 96)), style);
  }
}

function drawAuroras(painter: Painter, brightness: number): void {
  'worklet';
  for (const side of [-1, 1]) {
    const oval = { x: EARTH.x, y: EARTH.y + side * (EARTH.radius - 5), radiusX: 10 + 11 * brightness, radiusY: 5 };
    const points = sampleCurve(20, (fraction) => getOrbitPoint(oval, fraction));
    painter.drawGlow({ x: oval.x, y: oval.y + side * 8 }, 30, { color: PALETTE.green, opacity: brightness });
    painter.drawPath(points, { color: PALETTE.mint, opacity: brightness, strokeWidth: 4 });
  }
}

function drawPlasmaLoop(painter: Painter, strength: number): void {
  'worklet';
  const tip = { x: LOOP.baseX + strength * LOOP.maximumLength, y: SUN.y };
  const radiusX = (tip.x - STREAM.startX) / 2;
  const loop = { x: tip.x - radiusX, y: tip.y, radiusX, radiusY: 14 + 26 * strength };
  const points = sampleCurve(32, (fraction) => getOrbitPoint(loop, fraction));
  painter.drawPath(points, { color: PALETTE.coral, opacity: 0.4, strokeWidth: 20 });
  painter.drawPath(points, { color: PALETTE.orange, strokeWidth: 11 });
  painter.drawPath(points, { color: PALETTE.gold, strokeWidth: 4 });
  drawKnob(painter, tip, PALETTE.cream);
}

function drawScene(painter: Painter, state: State): void {
  'worklet';
  const { strength, stormSeconds } = state;
  const standoff = CALM_STANDOFF * getStandoffRatio(strength, stormSeconds);
  painter.drawBackground(ASSETS.sky);
  drawShield(painter, standoff);
  drawBody(painter, ASSETS.earth, EARTH, EARTH.radius);
  drawAuroras(painter, getAuroraBrightness(strength, stormSeconds));
  drawParticles(painter, state, standoff);
  if (getStormStage(stormSeconds) === 'calm') {
    drawPlasmaLoop(painter, strength);
    painter.drawLabel(messages.magneticField, { x: 330, y: 350 });
  }
  drawSun(painter, SUN, SUN.radius);
}

function getCaption({ stormSeconds }: State): string {
  'worklet';
  return messages.stages[getStormStage(stormSeconds)];
}

function onDrag({ point }: SceneTouch<State>): Partial<State> {
  'worklet';
  const strength = clampValue((point.x - LOOP.baseX) / LOOP.maximumLength, MINIMUM_STRENGTH, 1);
  return { strength, stormSeconds: STORM_TIMELINE.end };
}

function sendStorm(): Partial<State> {
  'worklet';
  return { stormSeconds: 0 };
}

function onFrame({ stormSeconds }: State, elapsedSeconds: number): Partial<State> {
  'worklet';
  return { stormSeconds: Math.min(STORM_TIMELINE.end, stormSeconds + elapsedSeconds) };
}

function onAmbientFrame({ windSeconds }: State, elapsedSeconds: number): Partial<State> {
  'worklet';
  return { windSeconds: windSeconds + elapsedSeconds };
}

export const SOLAR_STORM_SCENE: HandsOnScene<State> = {
  description: messages.description,
  initialState: { strength: 0.4, stormSeconds: STORM_TIMELINE.end, windSeconds: 0 },
  assets: [SUN_ASSET, ...Object.values(ASSETS)],
  hint: { from: { x: 102, y: SUN.y }, to: { x: 162, y: SUN.y } },
  drawScene,
  getCaption,
  onDrag,
  onRelease: sendStorm,
  onFrame,
  onAmbientFrame,
  sliders: [
    {
      field: 'strength',
      label: messages.strength,
      minimum: MINIMUM_STRENGTH,
      maximum: 1,
      formatValue: formatPercentage,
    },
  ],
  button: { label: messages.send, onPress: sendStorm },
};

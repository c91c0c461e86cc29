import { ATMOSPHERE_HEIGHT, getAirDensity, getPressureRatio } from './atmosphere.rules';
import { getEffectiveGravity } from './orbit.rules';
import { EARTH_RADIUS, GROUND_ANGULAR_SPEED } from './simulation.constants';
import type { Motion, Stage } from './simulation.types';

/** One round value for every vehicle and Mach number. */
const DRAG_COEFFICIENT = 0.4;

type StepConditions = {
  stage: Stage;
  /** The vehicle's mass at the start of the step. */
  mass: number;
  /** 0 while the engines are off. */
  massFlow: number;
  getTilt: (motion: Motion) => number;
};

export function getHorizontalAirspeed({ altitude, horizontalSpeed }: Motion): number {
  return horizontalSpeed - GROUND_ANGULAR_SPEED * (EARTH_RADIUS + altitude);
}

function getThrust({ vacuumThrust, seaLevelThrust }: Stage, altitude: number): number {
  return vacuumThrust - (vacuumThrust - seaLevelThrust) * getPressureRatio(altitude);
}

/** The time derivative of each field of `motion`, `elapsedTime` into the step. */
function getRates(motion: Motion, conditions: StepConditions, elapsedTime: number): Motion {
  const { altitude, verticalSpeed, horizontalSpeed } = motion;
  const { stage, massFlow } = conditions;
  let verticalForce = 0;
  let horizontalForce = 0;

  if (massFlow > 0) {
    const thrust = getThrust(stage, altitude);
    const tilt = conditions.getTilt(motion);
    verticalForce += thrust * Math.cos(tilt);
    horizontalForce += thrust * Math.sin(tilt);
  }
  if (altitude < ATMOSPHERE_HEIGHT) {
    const horizontalAirspeed = getHorizontalAirspeed(motion);
    const airspeed = Math.hypot(verticalSpeed, horizontalAirspeed);
    const frontalArea = (Math.PI * stage.diameter * stage.diameter) / 4;
    const dragPerAirspeed = 0.5 * getAirDensity(altitude) * airspeed * DRAG_COEFFICIENT * frontalArea;
    verticalForce -= dragPerAirspeed * verticalSpeed;
    horizontalForce -= dragPerAirspeed * horizontalAirspeed;
  }

  const mass = conditions.mass - massFlow * elapsedTime;
  const angularSpeed = horizontalSpeed / (EARTH_RADIUS + altitude);
  return {
    altitude: verticalSpeed,
    angle: angularSpeed,
    verticalSpeed: verticalForce / mass - getEffectiveGravity(motion),
    horizontalSpeed: horizontalForce / mass - verticalSpeed * angularSpeed,
  };
}

function applyRates(motion: Motion, rates: Motion, duration: number): Motion {
  return {
    altitude: motion.altitude + rates.altitude * duration,
    angle: motion.angle + rates.angle * duration,
    verticalSpeed: motion.verticalSpeed + rates.verticalSpeed * duration,
    horizontalSpeed: motion.horizontalSpeed + rates.horizontalSpeed * duration,
  };
}

/** One step of the classic fourth-order Runge-Kutta method. */
export function integrateMotion(motion: Motion, conditions: StepConditions, duration: number): Motion {
  const k1 = getRates(motion, conditions, 0);
  const k2 = getRates(applyRates(motion, k1, duration / 2), conditions, duration / 2);
  const k3 = getRates(applyRates(motion, k2, duration / 2), conditions, duration / 2);
  const k4 = getRates(applyRates(motion, k3, duration), conditions, duration);
  const partialSum = applyRates(applyRates(motion, k1, duration / 6), k2, duration / 3);
  return applyRates(applyRates(partialSum, k3, duration / 3), k4, duration / 6);
}

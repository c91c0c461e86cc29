import type { HandsOnId } from '@orbitling/content';
import type { HandsOnScene } from './hands-on.types';

/** A scene's module is evaluated when its page first opens. */
export const SCENE_LOADERS: Record<HandsOnId, () => HandsOnScene> = {
  'tilt-earth': () => require('./scenes/tilt-earth.scene').TILT_EARTH_SCENE,
  'solar-storm': () => require('./scenes/solar-storm.scene').SOLAR_STORM_SCENE,
  'moon-phases': () => require('./scenes/moon-phases.scene').MOON_PHASES_SCENE,
  'weigh-yourself': () => require('./scenes/weigh-yourself.scene').WEIGH_YOURSELF_SCENE,
  'fill-jupiter': () => require('./scenes/fill-jupiter.scene').FILL_JUPITER_SCENE,
  'swing-comet': () => require('./scenes/swing-comet.scene').SWING_COMET_SCENE,
  'newtons-cannon': () => require('./scenes/newtons-cannon.scene').NEWTONS_CANNON_SCENE,
  'raise-orbit': () => require('./scenes/raise-orbit.scene').RAISE_ORBIT_SCENE,
  'send-signal': () => require('./scenes/send-signal.scene').SEND_SIGNAL_SCENE,
  'measure-parallax': () => require('./scenes/measure-parallax.scene').MEASURE_PARALLAX_SCENE,
  'stretch-universe': () => require('./scenes/stretch-universe.scene').STRETCH_UNIVERSE_SCENE,
};

import { Circle, Shader } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import {
  getGlobeUniforms,
  toGlobeVector,
  type GlobeView,
  type SurfacePoint,
} from '../../../components/scene/globe-projection.rules';
import { compileShader } from '../../../components/scene/shader-drawing';
import { AURORA_SHADER_SOURCE } from '../aurora-shader.constants';
import { getOvalEdgeLatitude } from '../aurora.rules';
import { MAX_KP, NORTH_OVAL_STRETCH, OVAL_CENTERS } from '../space-weather.constants';

const AURORA_SHADER = compileShader(AURORA_SHADER_SOURCE);
/** Covers the shader's highest shell. */
const RADIUS_RATIO = 1.06;
const SHAPE_UNIFORMS = {
  northCenter: toGlobeVector(OVAL_CENTERS.north),
  southCenter: toGlobeVector(OVAL_CENTERS.south),
  northStretch: [NORTH_OVAL_STRETCH.fraction, NORTH_OVAL_STRETCH.longitude],
};

type AuroraOvalProps = {
  view: DerivedValue<GlobeView>;
  subsolarPoint: SurfacePoint;
  kp: SharedValue<number>;
  seconds: SharedValue<number>;
};

export function AuroraOval({ view, subsolarPoint, kp, seconds }: AuroraOvalProps): ReactElement {
  const center = useDerivedValue(() => ({ x: view.get().centerX, y: view.get().centerY }));
  const radius = useDerivedValue(() => view.get().radius * RADIUS_RATIO);
  const uniforms = useDerivedValue(() => ({
    ...getGlobeUniforms(view.get(), subsolarPoint),
    ...SHAPE_UNIFORMS,
    edgeLatitude: getOvalEdgeLatitude(kp.get()),
    activity: kp.get() / MAX_KP,
    seconds: seconds.get(),
  }));
  return (
    <Circle c={center} r={radius}>
      <Shader source={AURORA_SHADER} uniforms={uniforms} />
    </Circle>
  );
}

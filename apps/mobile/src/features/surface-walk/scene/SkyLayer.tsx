import { Fill, Image, Shader, type SkImage } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { compileShader } from '../../../components/scene/shader-drawing';
import { TRILINEAR_SAMPLING } from '../../../components/scene/Sprite';
import type { World } from '../surface-walk.types';
import { getDirection, projectOffset, type Camera } from './camera.rules';
import { SCENERY, type Scenery } from './scenery.constants';
import { SKY_SHADER_SOURCE } from './sky-shader.constants';
import { getSceneryUniforms, getSkyUniforms } from './uniforms.rules';

const SKY_SHADER = compileShader(SKY_SHADER_SOURCE);

type SkyProps = { camera: DerivedValue<Camera>; planetImage: SkImage | null };

function SkyPlanet({
  planet,
  camera,
  planetImage,
}: SkyProps & { planet: NonNullable<Scenery['planet']> }): ReactElement {
  const rect = useDerivedValue(() => {
    const { x, y } = projectOffset(camera.get(), getDirection(planet));
    const side = planet.size * camera.get().focalLength;
    return { x: x - side / 2, y: y - side / 2, width: side, height: side };
  });
  return <Image image={planetImage} rect={rect} opacity={planet.opacity} sampling={TRILINEAR_SAMPLING} />;
}

export function SkyLayer({
  world: { id, sunDistanceAu },
  camera,
  planetImage,
}: SkyProps & { world: World }): ReactElement {
  const { sun, planet } = SCENERY[id];
  const sceneryUniforms = getSceneryUniforms(SCENERY[id]);
  const uniforms = useDerivedValue(() => ({ ...sceneryUniforms, ...getSkyUniforms(camera.get(), sun, sunDistanceAu) }));
  return (
    <>
      <Fill>
        <Shader source={SKY_SHADER} uniforms={uniforms} />
      </Fill>
      {planet && <SkyPlanet planet={planet} planetImage={planetImage} camera={camera} />}
    </>
  );
}

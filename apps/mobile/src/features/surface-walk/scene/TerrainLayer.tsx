import { TERRAIN_FORMAT } from '@orbitling/artwork';
import {
  FilterMode,
  MipmapMode,
  Picture,
  processUniforms,
  Skia,
  TileMode,
  type SkImage,
  type SkShader,
} from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { recordPicture } from '../../../components/scene/picture-recording';
import { compileShader, drawWithShader } from '../../../components/scene/shader-drawing';
import type { World } from '../surface-walk.types';
import type { WorldAssets } from '../world-assets.service';
import type { Camera } from './camera.rules';
import { SCENERY } from './scenery.constants';
import { TERRAIN_SHADER_SOURCE } from './terrain-shader.constants';
import { getSceneryUniforms, getTerrainUniforms } from './uniforms.rules';

const TERRAIN_SHADER = compileShader(TERRAIN_SHADER_SOURCE);

type TerrainLayerProps = { world: World; assets: WorldAssets; camera: DerivedValue<Camera> };

/** Maps `image` onto the unit square, with transparency around it. */
function createSpriteShader(image: SkImage): SkShader {
  const matrix = Skia.Matrix().scale(1 / image.width(), 1 / image.height());
  return image.makeShaderOptions(TileMode.Decal, TileMode.Decal, FilterMode.Linear, MipmapMode.Linear, matrix);
}

/** Uses the imperative API because Skia 2.6's `<ImageShader>` ignores linear sampling outside its native renderer. */
export function TerrainLayer({ world: { id, objects }, assets, camera }: TerrainLayerProps): ReactElement {
  const { terrain, terrainImage, spriteImages } = assets;
  const fixedUniforms = { ...TERRAIN_FORMAT, ...getSceneryUniforms(SCENERY[id]) };
  const imageShaders = useMemo(
    () => [
      terrainImage.makeShaderOptions(TileMode.Repeat, TileMode.Repeat, FilterMode.Linear, MipmapMode.None),
      ...spriteImages.map(createSpriteShader),
    ],
    [spriteImages, terrainImage],
  );
  const picture = useDerivedValue(() =>
    recordPicture((canvas) => {
      const uniforms = { ...fixedUniforms, ...getTerrainUniforms(camera.get(), terrain, objects) };
      const shader = TERRAIN_SHADER.makeShaderWithChildren(processUniforms(TERRAIN_SHADER, uniforms), imageShaders);
      drawWithShader(shader, (paint) => canvas.drawPaint(paint));
    }),
  );
  return <Picture picture={picture} />;
}

import { getTextureSource, type TextureName } from '@orbitling/artwork';
import { colors } from '@orbitling/ui';
import { Circle, ImageShader, Shader, useImage, type SkImage } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { getGlobeUniforms, type GlobeView, type SurfacePoint } from './globe-projection.rules';
import { GLOBE_SHADER_SOURCE } from './globe-shader.constants';
import { compileShader } from './shader-drawing';

const GLOBE_SHADER = compileShader(GLOBE_SHADER_SOURCE);
const MAP_BOUNDS = { x: 0, y: 0, width: 1, height: 1 };
/** The height of an elevation map's white above its black, in radii: about twice the Moon's true relief. */
const RELIEF = 0.024;
/** Without a night texture, the night side is the day texture multiplied by this color. */
const SHADOW_TINT = [0.19, 0.2, 0.42];
const NO_TINT = [1, 1, 1];

type TexturedGlobeProps = {
  view: DerivedValue<GlobeView>;
  /** Where the Sun is overhead. */
  subsolarPoint: DerivedValue<SurfacePoint>;
  texture: TextureName;
  /** Lights the night side of a globe with an atmosphere. */
  nightTexture?: TextureName;
  /** Shades the slopes of a globe without an atmosphere. */
  elevationTexture?: TextureName;
  /** Adds twilight and a blue haze at the edge. */
  hasAtmosphere?: boolean;
};

function useTextureImage(name: TextureName | undefined): SkImage | null {
  return useImage(name ? getTextureSource(name) : null);
}

function MapShader({ image }: { image: SkImage }): ReactElement {
  return <ImageShader image={image} rect={MAP_BOUNDS} fit="fill" tx="repeat" ty="clamp" />;
}

/** A sunlit sphere, for a `SceneCanvas`. It is a plain disc until `texture` has loaded. */
export function TexturedGlobe(props: TexturedGlobeProps): ReactElement {
  const { view, subsolarPoint, texture, nightTexture, elevationTexture, hasAtmosphere } = props;
  const dayImage = useTextureImage(texture);
  const nightImage = useTextureImage(nightTexture);
  const elevationImage = useTextureImage(elevationTexture);
  const nightTint = nightImage ? NO_TINT : SHADOW_TINT;
  const relief = elevationImage ? RELIEF : 0;

  const center = useDerivedValue(() => ({ x: view.get().centerX, y: view.get().centerY }));
  const radius = useDerivedValue(() => view.get().radius);
  const uniforms = useDerivedValue(() => ({
    ...getGlobeUniforms(view.get(), subsolarPoint.get()),
    nightTint,
    relief,
    atmosphere: hasAtmosphere ? 1 : 0,
  }));

  return (
    <Circle c={center} r={radius} color={colors.background.raised}>
      {dayImage && (
        <Shader source={GLOBE_SHADER} uniforms={uniforms}>
          <MapShader image={dayImage} />
          <MapShader image={nightImage ?? dayImage} />
          <MapShader image={elevationImage ?? dayImage} />
        </Shader>
      )}
    </Circle>
  );
}

import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkCanvas,
  type SkImage,
  type SkShader,
} from '@shopify/react-native-skia';
import { compileShader, drawWithShader } from '../../../components/scene/shader-drawing';
import { STARS } from '../catalog.rules';
import type { SkyState } from '../constellations.types';
import { GROUND_SHADER_SOURCE, SKY_SHADER_SOURCE } from './sky-shader.constants';
import { createStarTexture, TEXTURE_HEIGHT, TEXTURE_WIDTH } from './star-texture.rules';

function createStarShader(): SkShader {
  const { pixels } = createStarTexture(STARS);
  const info = {
    width: TEXTURE_WIDTH,
    height: TEXTURE_HEIGHT,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Opaque,
  };
  const image = Skia.Image.MakeImage(info, Skia.Data.fromBytes(pixels), pixels.length / TEXTURE_HEIGHT);
  if (!image) throw new Error('Skia rejected the star texture');
  return image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest, MipmapMode.None);
}

const SKY_EFFECT = compileShader(SKY_SHADER_SOURCE);
const GROUND_EFFECT = compileShader(GROUND_SHADER_SOURCE);
const STAR_SHADER = createStarShader();

/** Maps the photograph to the unit square. It is black while `image` loads. */
export function createMilkyWayShader(image: SkImage | null): SkShader {
  if (!image) return Skia.Shader.MakeColor(Skia.Color('black'));
  const matrix = Skia.Matrix().scale(1 / image.width(), 1 / image.height());
  return image.makeShaderOptions(TileMode.Repeat, TileMode.Clamp, FilterMode.Linear, MipmapMode.None, matrix);
}

function getUniforms({ view, horizon, sunDirection }: SkyState): number[] {
  'worklet';
  return [
    ...view.right,
    ...view.up,
    ...view.forward,
    view.scale,
    view.center.x,
    view.center.y,
    ...horizon.flat(),
    ...sunDirection,
  ];
}

/** Takes ownership of `shader`. The recording keeps its own reference. */
function fillCanvas(canvas: SkCanvas, shader: SkShader): void {
  'worklet';
  drawWithShader(shader, (paint) => {
    paint.setDither(true);
    canvas.drawPaint(paint);
  });
}

export function drawSky(canvas: SkCanvas, sky: SkyState, milkyWay: SkShader): void {
  'worklet';
  fillCanvas(canvas, SKY_EFFECT.makeShaderWithChildren(getUniforms(sky), [STAR_SHADER, milkyWay]));
}

export function drawGround(canvas: SkCanvas, sky: SkyState): void {
  'worklet';
  fillCanvas(canvas, GROUND_EFFECT.makeShader(getUniforms(sky)));
}

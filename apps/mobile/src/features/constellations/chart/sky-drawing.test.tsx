import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { toSurfacePoint } from '../../../components/scene/globe-projection.rules';
import { blendDirections, createFrameView } from '../../../components/scene/sky-projection.rules';
import { STARS } from '../catalog.rules';
import { createMilkyWayShader, drawSky } from './sky-drawing';
import { createStarTexture, SLOT_COUNT } from './star-texture.rules';

const MILKY_WAY_PATH = path.join(
  path.dirname(require.resolve('@orbitling/artwork/package.json')),
  'textures/milky-way.jpg',
);
const PIXEL_FORMAT = { width: 1, height: 1, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
const BETELGEUSE = { longitude: 88.79, latitude: 7.41 };
const RIGEL = { longitude: 78.63, latitude: -8.2 };
const SMALL_MAGELLANIC_CLOUD = { longitude: 13.2, latitude: -72.8 };
const surface = Skia.Surface.Make(1, 1);

/** Runs the sky shader for the one pixel at a right ascension (`longitude`) and declination (`latitude`). */
function renderPixel({ longitude, latitude }, milkyWayImage = null) {
  const view = createFrameView({ rightAscension: longitude, declination: latitude, width: 0.1, rotation: 0 }, 1);
  const sky = {
    view,
    horizon: [view.up, view.right, view.forward],
    sunDirection: blendDirections([view.forward], [-1]),
  };
  drawSky(surface.getCanvas(), sky, createMilkyWayShader(milkyWayImage));
  const [red, green, blue] = surface.getCanvas().readPixels(0, 0, PIXEL_FORMAT);
  return { red, green, blue };
}

test('the star texture has a slot for every star of its most crowded cell', () => {
  expect(createStarTexture(STARS).longestListLength).toBeLessThanOrEqual(SLOT_COUNT);
});

test('stars of every brightness are drawn at their catalog positions', () => {
  const sample = STARS.filter((_, index) => index % 50 === 0);
  expect(sample.filter(({ direction }) => renderPixel(toSurfacePoint(direction)).green < 70)).toEqual([]);
});

test('the sky between stars is dark', () => {
  expect(renderPixel({ longitude: 192, latitude: 32 }).green).toBeLessThan(20);
});

test('Betelgeuse glows orange', () => {
  const { red, blue } = renderPixel({ ...BETELGEUSE, latitude: BETELGEUSE.latitude + 0.4 });
  expect(red).toBeGreaterThan(blue + 20);
});

test('Rigel glows blue', () => {
  const { red, blue } = renderPixel({ ...RIGEL, latitude: RIGEL.latitude + 0.4 });
  expect(blue).toBeGreaterThan(red + 20);
});

test.each([
  ['north', 0, 2],
  ['south', 0, -2],
  ['east', 7, 0],
  ['west', -7, 0],
])(
  'the photograph is brighter at the Small Magellanic Cloud than 2° %s of it',
  (_, longitudeOffset, latitudeOffset) => {
    const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(readFileSync(MILKY_WAY_PATH)));
    const { longitude, latitude } = SMALL_MAGELLANIC_CLOUD;
    const beside = renderPixel({ longitude: longitude + longitudeOffset, latitude: latitude + latitudeOffset }, image);
    expect(renderPixel(SMALL_MAGELLANIC_CLOUD, image).green).toBeGreaterThan(1.5 * beside.green);
  },
);

import { TERRAIN_FORMAT } from '@orbitling/artwork';
import sharp from 'sharp';
import { findReachedObject, takeGuidedStep } from './compass.rules';
import { decodeHeightMap } from './height-map.rules';
import { isDryGround, START_WALKER } from './walker.rules';
import { WORLDS } from './worlds.constants';

describe.each(WORLDS)('$name', (world) => {
  let terrain;

  beforeAll(async () => {
    const pixels = await sharp(require.resolve(`@orbitling/artwork/images/terrain/${world.id}.webp`))
      .ensureAlpha()
      .raw()
      .toBuffer();
    terrain = { ...world, heightMap: decodeHeightMap(pixels, TERRAIN_FORMAT) };
  });

  test('the start and every object are on dry ground', () => {
    expect([START_WALKER, ...world.objects].filter((point) => !isDryGround(terrain, point))).toEqual([]);
  });

  test('nothing is found without moving', () => {
    expect(findReachedObject(START_WALKER, world.objects)).toBeUndefined();
  });

  test.each(world.objects)('ten guided steps reach $name', (object) => {
    const walker = Array.from({ length: 10 }).reduce(
      (current) => takeGuidedStep(current, object, terrain),
      START_WALKER,
    );

    expect(findReachedObject(walker, [object])).toBe(object);
  });
});

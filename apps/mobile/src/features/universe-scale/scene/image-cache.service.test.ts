import { OBJECTS } from '../catalog.rules';
import { ImageCache, listNearbyAssets } from './image-cache.service';

function createCache() {
  const loadImage = jest.fn(async (asset) => `${asset} image`);
  const onChange = jest.fn();
  return { cache: new ImageCache(loadImage, onChange), loadImage, onChange };
}

async function retainAndLoad(cache, assets) {
  cache.retainAssets(assets);
  await new Promise(setImmediate);
}

test('at most 30 pictures are near any zoom', () => {
  const counts = Array.from({ length: 43 }, (_, index) => listNearbyAssets(OBJECTS, index - 15).length);

  expect(Math.max(...counts)).toBeLessThanOrEqual(30);
});

test('a retained asset loads once', async () => {
  const { cache, loadImage } = createCache();
  cache.retainAssets(['ant']);

  await retainAndLoad(cache, ['ant']);
  await retainAndLoad(cache, ['ant']);

  expect(loadImage).toHaveBeenCalledTimes(1);
});

test('an image that is no longer retained is evicted', async () => {
  const { cache, onChange } = createCache();
  await retainAndLoad(cache, ['ant', 'cat']);

  await retainAndLoad(cache, ['cat']);

  expect(onChange).toHaveBeenLastCalledWith({ cat: 'cat image' }, ['ant image']);
});

test('an image that loads after its release is evicted', async () => {
  const { cache, onChange } = createCache();
  cache.retainAssets(['ant']);

  await retainAndLoad(cache, []);

  expect(onChange).toHaveBeenLastCalledWith({}, ['ant image']);
});

test('a failed load is tried again', async () => {
  const { cache, loadImage, onChange } = createCache();
  loadImage.mockRejectedValueOnce(new Error('Read failed'));
  await retainAndLoad(cache, ['ant']);

  await retainAndLoad(cache, ['ant']);

  expect(onChange).toHaveBeenLastCalledWith({ ant: 'ant image' }, []);
});

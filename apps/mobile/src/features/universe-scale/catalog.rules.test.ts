import { getLessonSummary } from '@orbitling/content';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { areBoxesOverlapping } from '../../components/scene/box.rules';
import { findAdjacentObject, listRegionObjects, OBJECTS, REGIONS } from './catalog.rules';

test('there are at least 100 distinct objects', () => {
  expect(new Set(OBJECTS.map(({ id }) => id)).size).toBeGreaterThanOrEqual(100);
});

test('each object has its own fact', () => {
  expect(new Set(OBJECTS.map(({ fact }) => fact)).size).toBe(OBJECTS.length);
});

test('sizes ascend strictly, so that stepping skips no object', () => {
  const sizes = OBJECTS.map(({ sizeMeters }) => sizeMeters);

  expect(sizes).toEqual([...new Set(sizes)].sort((first, second) => first - second));
});

test('every picture is bundled', () => {
  const imageDirectory = path.join(require.resolve('@orbitling/artwork/package.json'), '../images');
  const imagePaths = [...OBJECTS, ...REGIONS].map(({ imageAsset }) => path.join(imageDirectory, `${imageAsset}.webp`));

  expect(imagePaths.filter((imagePath) => !existsSync(imagePath))).toEqual([]);
});

test('every linked lesson exists', () => {
  expect(() => OBJECTS.flatMap(({ lessonId }) => lessonId ?? []).map(getLessonSummary)).not.toThrow();
});

test('no two objects overlap, apart from the universe that contains them', () => {
  const objects = OBJECTS.slice(0, -1);

  const overlappingObjects = objects.filter((object) =>
    objects.some((other) => other !== object && areBoxesOverlapping(object.box, other.box)),
  );

  expect(overlappingObjects).toEqual([]);
});

test('the regions list every object once', () => {
  expect(REGIONS.flatMap(listRegionObjects)).toEqual(OBJECTS);
});

test.each([
  [1.3, 1, 'perseverance'],
  [1.3, -1, 'cat'],
  [1e-16, -1, 'proton'],
  [1e28, 1, 'observable-universe'],
])('a step from %p m in direction %p leads to %s', (sizeMeters, direction, expectedId) => {
  expect(findAdjacentObject(sizeMeters, direction).id).toBe(expectedId);
});

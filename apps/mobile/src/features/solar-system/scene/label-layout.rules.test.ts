import { layOutLabels } from './label-layout.rules';
import { createViewport } from './projection.rules';

const VIEWPORT = createViewport(400, 100, 500);
const EARTH = { name: 'Earth', x: 200, y: 300, radius: 10 };

test('a label is under its sprite', () => {
  expect(layOutLabels([EARTH], VIEWPORT)[0].y).toBeGreaterThan(EARTH.y + EARTH.radius);
});

test('a label moves above its sprite rather than cover another one', () => {
  const [earthLabel] = layOutLabels([EARTH, { name: 'Mars', x: 200, y: 325, radius: 8 }], VIEWPORT);

  expect(earthLabel.y).toBeLessThan(EARTH.y - EARTH.radius);
});

test('a label moves above its sprite rather than almost touch another label', () => {
  const [, marsLabel] = layOutLabels([EARTH, { ...EARTH, name: 'Mars', x: 249 }], VIEWPORT);

  expect(marsLabel.y).toBeLessThan(EARTH.y);
});

test('a label moves above its sprite rather than sit halfway to another one', () => {
  const [earthLabel] = layOutLabels([EARTH, { name: 'Mars', x: 200, y: 345, radius: 8 }], VIEWPORT);

  expect(earthLabel.y).toBeLessThan(EARTH.y);
});

test('a label in the upper half of the viewport is above its sprite', () => {
  expect(layOutLabels([{ ...EARTH, y: 200 }], VIEWPORT)[0].y).toBeLessThan(200 - EARTH.radius);
});

test('the Sun has no label once it is larger than a dot', () => {
  expect(layOutLabels([{ bodyId: 'sun', name: 'Sun', x: 200, y: 300, radius: 16 }], VIEWPORT)).toEqual([]);
});

test('a sprite behind the controls has no label', () => {
  expect(layOutLabels([{ ...EARTH, y: 560 }], VIEWPORT)).toEqual([]);
});

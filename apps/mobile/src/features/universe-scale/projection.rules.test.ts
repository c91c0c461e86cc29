import { OBJECTS } from './catalog.rules';
import { getLongerSide } from './placement.rules';
import {
  findTappedObject,
  getFocusCamera,
  getMeasuredLength,
  getPictureBox,
  getRuler,
  projectObjects,
} from './projection.rules';
import { listNearbyAssets } from './scene/image-cache.service';
import { MAXIMUM_ZOOM, MINIMUM_ZOOM } from './universe-scale.constants';

const VIEWPORT = { width: 390, height: 390, center: { x: 195, y: 195 }, focusSize: 390 };
const ZOOMS = Array.from({ length: 833 }, (_, index) => MINIMUM_ZOOM + ((MAXIMUM_ZOOM - MINIMUM_ZOOM) * index) / 832);

function projectAtZoom(zoom) {
  return projectObjects(OBJECTS, { zoom, offsetX: 0, offsetY: 0 }, VIEWPORT);
}

function getSprite(objectId, zoom) {
  return projectAtZoom(zoom).find(({ object }) => object.id === objectId);
}

function isRecognizable({ box, opacity }) {
  return opacity > 0.5 && getLongerSide(box) >= 40 && Math.max(Math.abs(box.x - 195), Math.abs(box.y - 195)) < 195;
}

function createSprite(sizeMeters, x, size) {
  return { object: { sizeMeters }, box: { x, y: 0, width: size, height: size } };
}

test('the ruler runs from 10^-15 m to 10^26 m', () => {
  expect([MINIMUM_ZOOM, MAXIMUM_ZOOM].map((zoom) => getRuler(zoom, 390).exponent)).toEqual([-15, 26]);
});

test('every zoom shows a recognizable object', () => {
  expect(ZOOMS.filter((zoom) => !projectAtZoom(zoom).some(isRecognizable))).toEqual([]);
});

test('every object is recognizable at some zoom', () => {
  const shownObjects = new Set(
    ZOOMS.flatMap(projectAtZoom)
      .filter(isRecognizable)
      .map(({ object }) => object),
  );

  expect(OBJECTS.filter((object) => !shownObjects.has(object))).toEqual([]);
});

test('the picture of every visible object is among the nearby assets', () => {
  const incompleteZooms = ZOOMS.filter((zoom) => {
    const assets = listNearbyAssets(OBJECTS, Math.round(zoom));
    return projectAtZoom(zoom).some(({ object }) => !assets.includes(object.imageAsset));
  });

  expect(incompleteZooms).toEqual([]);
});

test('the Sun is drawn 109 times as wide as Earth', () => {
  expect(getMeasuredLength(getSprite('sun', 9.4)) / getMeasuredLength(getSprite('earth', 9.4))).toBeCloseTo(109, 0);
});

test('an object and the ruler share one scale', () => {
  expect(getMeasuredLength(getSprite('child', 0.6)) / getRuler(0.6, 390).length).toBeCloseTo(1.3);
});

test('a picture is enlarged by its margin', () => {
  const earth = getSprite('earth', 7.6);

  expect(getPictureBox(earth).width / getMeasuredLength(earth)).toBeCloseTo(200 / 160);
});

test('a picture is shifted when its drawing is off center', () => {
  const bus = getSprite('school-bus', 1.7);
  const picture = getPictureBox(bus);

  expect(picture.y + picture.height / 2).toBeCloseTo(bus.box.y + bus.box.height / 2);
});

test('the focus camera puts each object under a tap on the center', () => {
  const tappedObjects = OBJECTS.map((object) =>
    findTappedObject(projectObjects(OBJECTS, getFocusCamera(object), VIEWPORT), VIEWPORT.center),
  );

  expect(tappedObjects).toEqual(OBJECTS);
});

test('a tap beside a small object selects it', () => {
  expect(findTappedObject([createSprite(1, 0, 10)], { x: 24, y: 0 })).toEqual({ sizeMeters: 1 });
});

test('a tap on two objects selects the smaller', () => {
  expect(findTappedObject([createSprite(9, 0, 90), createSprite(2, 0, 20)], { x: 0, y: 0 })).toEqual({ sizeMeters: 2 });
});

test('a tap on empty space selects nothing', () => {
  expect(findTappedObject([createSprite(1, 100, 40)], { x: 0, y: 0 })).toBeUndefined();
});

import { CLOSE_ZOOM, FITTED_ZOOM, panZoom, scaleZoom, toggleZoom } from './picture-zoom.rules';

const FRAME = { viewport: { width: 400, height: 600 }, picture: { width: 400, height: 440 } };
const CENTER = { x: 200, y: 300 };

test('a pinch keeps the point between the fingers in place', () => {
  expect(scaleZoom(FITTED_ZOOM, 2, { x: 300, y: 250 }, FRAME)).toEqual({ scale: 2, x: -100, y: 50 });
});

test('the scale stops at 4', () => {
  expect(scaleZoom(CLOSE_ZOOM, 10, CENTER, FRAME).scale).toBe(4);
});

test('pinching in all the way fits and centers the picture', () => {
  expect(scaleZoom({ scale: 3, x: 250, y: -90 }, 0.1, { x: 10, y: 10 }, FRAME)).toEqual(FITTED_ZOOM);
});

test("a drag stops at the picture's edges", () => {
  expect(panZoom({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, FRAME)).toEqual({ scale: 2, x: 200, y: -140 });
});

test('a fitted picture cannot be dragged', () => {
  expect(panZoom(FITTED_ZOOM, { x: 50, y: 50 }, FRAME)).toEqual(FITTED_ZOOM);
});

test('a double tap on a fitted picture zooms toward the tap', () => {
  expect(toggleZoom(FITTED_ZOOM, { x: 100, y: 300 }, FRAME)).toEqual({ scale: 2.5, x: 150, y: 0 });
});

test('a double tap on a zoomed picture fits it again', () => {
  expect(toggleZoom({ scale: 1.4, x: 20, y: 0 }, CENTER, FRAME)).toEqual(FITTED_ZOOM);
});

import { createFrameView, unprojectPoint } from '../../../components/scene/sky-projection.rules';
import { layOutPatterns } from './line-layout.rules';

const SIZE = 400;
const VIEW = createFrameView({ rightAscension: 0, declination: 0, width: 60, rotation: 0 }, SIZE);

/** The x coordinates of the drawn ends of a horizontal line between two stars. */
function layOutLine(startX, endX) {
  const stars = [startX, endX].map((x) => unprojectPoint({ x, y: 100 }, VIEW));
  const patterns = layOutPatterns([{ stars, lines: [{ startIndex: 0, endIndex: 1 }] }], VIEW, SIZE, SIZE);
  return patterns.flatMap(({ linePoints }) => linePoints.map(({ x }) => Math.round(x)));
}

test('a line stops 5 points short of each star', () => {
  expect(layOutLine(100, 200)).toEqual([105, 195]);
});

test('a short line keeps half of its length', () => {
  expect(layOutLine(100, 108)).toEqual([102, 106]);
});

test('a line beside the screen is left out', () => {
  expect(layOutLine(-100, -10)).toEqual([]);
});

test('a line that crosses the whole screen is drawn', () => {
  expect(layOutLine(-50, 450)).toEqual([-45, 445]);
});

test('a line behind the observer is left out', () => {
  expect(layOutLine(-5000, 5000)).toEqual([]);
});

import { Libration } from 'astronomy-engine';
import { LONDON, SYDNEY } from '../../../test/support/observer-locations';
import { projectSurfacePoint } from '../../components/scene/globe-projection.rules';
import { getMoonPose } from './moon-pose.rules';

const FIRST_QUARTER = new Date('2027-01-15T20:35Z');
const LONDON_POSE = getMoonPose(FIRST_QUARTER, new Date('2027-01-15T18:00Z'), LONDON);
const SYDNEY_POSE = getMoonPose(FIRST_QUARTER, new Date('2027-01-16T21:00+11:00'), SYDNEY);
const NORTH_POLE = { latitude: 90, longitude: 0 };

function projectOnUnitDisc(point, { facingPoint, roll }) {
  return projectSurfacePoint(point, { ...facingPoint, roll, centerX: 0, centerY: 0, radius: 1 });
}

test('the first quarter is lit on the right in the London evening', () => {
  expect(projectOnUnitDisc(LONDON_POSE.subsolarPoint, LONDON_POSE).x).toBeGreaterThan(0.8);
});

test('the first quarter is lit on the left in the Sydney evening', () => {
  expect(projectOnUnitDisc(SYDNEY_POSE.subsolarPoint, SYDNEY_POSE).x).toBeLessThan(-0.8);
});

test('the lunar north pole is at the bottom in Sydney', () => {
  expect(projectOnUnitDisc(NORTH_POLE, SYDNEY_POSE).y).toBeGreaterThan(0.8);
});

test('the lit side of a setting first quarter faces the horizon', () => {
  const pose = getMoonPose(FIRST_QUARTER, new Date('2027-01-15T23:00Z'), LONDON);
  expect(projectOnUnitDisc(pose.subsolarPoint, pose).y).toBeGreaterThan(0.5);
});

test('the center of the disc agrees with the independent libration series', () => {
  const { elat, elon } = Libration(FIRST_QUARTER);
  expect(LONDON_POSE.facingPoint).toEqual({ latitude: expect.closeTo(elat, 1), longitude: expect.closeTo(elon, 1) });
});

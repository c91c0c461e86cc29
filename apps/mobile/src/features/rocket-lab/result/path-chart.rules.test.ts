import { flyMission } from '../../../../test/support/rocket-steps';
import { CHART_UNITS, createPathChart } from './path-chart.rules';

test.each([
  ['aurora', { fuelPercent: 100 }],
  ['clouds', {}],
  ['first-orbit', { fuelPercent: 90 }],
  ['escape', { stageCount: 3, fuelPercent: 80 }],
])('the path of a flight in %s stays inside the chart', (missionId, designChanges) => {
  const { flight, mission } = flyMission(missionId, designChanges);
  const isInside = ({ x, y }) => x > 0 && x < CHART_UNITS.width && y > 0 && y < CHART_UNITS.height;

  expect(createPathChart(flight, mission.goal).points.every(isInside)).toBe(true);
});

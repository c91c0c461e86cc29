import { flyMission } from '../../../../test/support/rocket-steps';
import { formatTitle } from './result.messages';

test('a won Moon mission is titled by its destination', () => {
  expect(formatTitle(flyMission('moon-shot', { stageCount: 3, fuelPercent: 85 }))).toBe('As far as the Moon');
});

test('a missed Moon mission is titled by its outcome', () => {
  expect(formatTitle(flyMission('moon-shot', { fuelPercent: 100 }))).toBe('You reached orbit');
});

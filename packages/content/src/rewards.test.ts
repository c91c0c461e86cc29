import { achievementSchema, starCardSchema } from './content.schema';
import { ACHIEVEMENTS, STAR_CARDS } from './rewards';

test('there are 64 valid star cards', () => {
  expect(starCardSchema.array().parse(STAR_CARDS)).toHaveLength(64);
});

test('there are at least 36 valid achievements', () => {
  expect(achievementSchema.array().parse(ACHIEVEMENTS).length).toBeGreaterThanOrEqual(36);
});

describe.each([
  ['star card', STAR_CARDS],
  ['achievement', ACHIEVEMENTS],
])('every %s', (_, entries) => {
  test.each(['id', 'title', 'imageAsset'])('has its own %s', (field) => {
    expect(new Set(entries.map((entry) => entry[field])).size).toBe(entries.length);
  });
});

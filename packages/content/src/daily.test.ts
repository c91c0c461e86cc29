import { existsSync } from 'node:fs';
import path from 'node:path';
import { dailyContentSchema } from './content.schema';
import type { DailyContent } from './content.types';
import { getDailyEntries } from './daily';
import { getQuestion } from './questions';

const IMAGE_DIRECTORY = path.join(__dirname, '../../artwork/images');

const leapYearEntries = Array.from({ length: 12 }, (_, index) => getDailyEntries(index + 1)).flat();
const commonYearEntries = leapYearEntries.filter(({ date }) => date !== '02-29');
const threeYearEntries = [...commonYearEntries, ...leapYearEntries, ...commonYearEntries];

function findInvalidDates(isValid: (entry: DailyContent) => boolean) {
  return leapYearEntries.filter((entry) => !isValid(entry)).map(({ date }) => date);
}

function findRepeats(windowDayCount: number, getValues: (entry: DailyContent) => string[]) {
  return threeYearEntries.flatMap((entry, index) => {
    const upcomingValues = threeYearEntries.slice(index + 1, index + 1 + windowDayCount).flatMap(getValues);
    return getValues(entry)
      .filter((value) => upcomingValues.includes(value))
      .map((value) => `${entry.date}: ${value}`);
  });
}

function hasWordCountBetween(text: string, min: number, max: number) {
  const wordCount = text.split(' ').length;
  return wordCount >= min && wordCount <= max;
}

describe('getDailyEntries', () => {
  it('returns entries that match the schema', () => {
    expect(dailyContentSchema.array().safeParse(leapYearEntries).error).toBeUndefined();
  });

  it('covers the 366 dates of a leap year in order', () => {
    const expectedDates = Array.from({ length: 366 }, (_, index) =>
      new Date(Date.UTC(2028, 0, index + 1)).toISOString().slice(5, 10),
    );
    expect(leapYearEntries.map(({ date }) => date)).toEqual(expectedDates);
  });
});

describe('Today in Space', () => {
  it('has 12 to 32 words', () => {
    expect(findInvalidDates(({ todayInSpace }) => hasWordCountBetween(todayInSpace, 12, 32))).toEqual([]);
  });

  it('differs on every date', () => {
    expect(new Set(leapYearEntries.map(({ todayInSpace }) => todayInSpace)).size).toBe(366);
  });
});

describe('Picture of the Day', () => {
  it('refers to an existing image', () => {
    expect(
      findInvalidDates(({ pictureAsset }) => existsSync(path.join(IMAGE_DIRECTORY, `${pictureAsset}.webp`))),
    ).toEqual([]);
  });

  it('uses at least 200 different pictures', () => {
    expect(new Set(leapYearEntries.map(({ pictureAsset }) => pictureAsset)).size).toBeGreaterThanOrEqual(200);
  });

  it('repeats no picture within 90 days', () => {
    expect(findRepeats(90, ({ pictureAsset }) => [pictureAsset])).toEqual([]);
  });

  it('has a different caption on every date', () => {
    expect(new Set(leapYearEntries.map(({ pictureCaption }) => pictureCaption)).size).toBe(366);
  });

  it('has a caption of 15 to 40 words', () => {
    expect(findInvalidDates(({ pictureCaption }) => hasWordCountBetween(pictureCaption, 15, 40))).toEqual([]);
  });

  it('credits an outside source and its license exactly for real views', () => {
    const outsideCreditPattern = /^Rendered from .+, (public domain|CC BY 3\.0)$/;
    expect(
      findInvalidDates(
        ({ pictureAsset, pictureCredit }) =>
          pictureAsset.startsWith('real-views/') === outsideCreditPattern.test(pictureCredit),
      ),
    ).toEqual([]);
  });
});

describe('Daily Challenge', () => {
  it('asks difficulties 1 to 5 in order', () => {
    expect(
      findInvalidDates(({ challengeQuestionIds }) =>
        challengeQuestionIds.every((id, index) => getQuestion(id).difficulty === index + 1),
      ),
    ).toEqual([]);
  });

  it('asks 5 different categories', () => {
    expect(
      findInvalidDates(
        ({ challengeQuestionIds }) => new Set(challengeQuestionIds.map((id) => getQuestion(id).category)).size === 5,
      ),
    ).toEqual([]);
  });

  it('repeats no question within 60 days', () => {
    expect(findRepeats(60, ({ challengeQuestionIds }) => challengeQuestionIds)).toEqual([]);
  });
});

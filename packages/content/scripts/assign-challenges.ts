// Rewrites `challengeQuestionIds` in data/daily/. The same questions always give the same assignment.
import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { DAILY_FILES } from '../data';
import type { Question } from '../src/content.types';
import { getQuestions } from '../src/questions';

const DAILY_DIRECTORY = path.join(__dirname, '../data/daily');
const DIFFICULTIES = [1, 2, 3, 4, 5];
const DAY_COUNT = 366;

/** In days of a leap year. Without 02-29 it is 61, which still leaves 60 days free of the question. */
const MIN_REPEAT_DISTANCE = 62;

/** The zero-based days of the year on which a question is asked. */
type QuestionUsage = { question: Question; dayIndexes: number[] };

function getCyclicDistance(firstDayIndex: number, secondDayIndex: number): number {
  const distance = Math.abs(firstDayIndex - secondDayIndex);
  return Math.min(distance, DAY_COUNT - distance);
}

/** Orders by use count. A hash fraction breaks ties and changes with each use, so that questions regroup. */
function getSortKey({ question, dayIndexes }: QuestionUsage): number {
  const hash = createHash('sha256').update(`${question.id}:${dayIndexes.length}`).digest();
  return dayIndexes.length + hash.readUInt32BE() / 2 ** 32;
}

/** Picks the least used eligible question of each difficulty and records the picks in `schedule`. */
function assignChallenge(schedule: QuestionUsage[], dayIndex: number): string[] {
  const challenge: Question[] = [];
  for (const difficulty of DIFFICULTIES) {
    const [selection] = schedule
      .filter(({ question }) => question.difficulty === difficulty)
      .filter(({ question }) => challenge.every(({ category }) => category !== question.category))
      .filter(({ dayIndexes }) =>
        dayIndexes.every((usedIndex) => getCyclicDistance(usedIndex, dayIndex) >= MIN_REPEAT_DISTANCE),
      )
      .sort((first, second) => getSortKey(first) - getSortKey(second));
    if (!selection) throw new Error(`No eligible question of difficulty ${difficulty} for dayIndex ${dayIndex}`);
    selection.dayIndexes.push(dayIndex);
    challenge.push(selection.question);
  }
  return challenge.map(({ id }) => id);
}

function main(): void {
  const schedule: QuestionUsage[] = getQuestions('mixed').map((question) => ({ question, dayIndexes: [] }));
  const entries = Object.values(DAILY_FILES)
    .flatMap((loadFile) => loadFile())
    .sort((first, second) => first.date.localeCompare(second.date))
    .map((entry, dayIndex) => ({ ...entry, challengeQuestionIds: assignChallenge(schedule, dayIndex) }));

  for (const month of Object.keys(DAILY_FILES)) {
    const monthEntries = entries.filter(({ date }) => date.startsWith(month));
    writeFileSync(path.join(DAILY_DIRECTORY, `${month}.json`), JSON.stringify(monthEntries, null, 2));
  }
}

main();

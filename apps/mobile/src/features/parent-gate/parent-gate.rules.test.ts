import { createSeededRandom } from '../../platform/random.rules';
import { createGateState, getDelaySeconds, hasValidPass, parseAnswer, submitAnswer } from './parent-gate.rules';

const random = createSeededRandom('gate');

const submitCorrect = (state, nowMs = 0) => submitAnswer(state, state.factors[0] * state.factors[1], nowMs, random);
const submitWrong = (state) => submitAnswer(state, 0, 0, random).state;
const createDelayedState = () => submitWrong(submitWrong(submitWrong(createGateState(random))));

test('factors run from 12 to 19', () => {
  const factors = Array.from({ length: 100 }, () => createGateState(random).factors).flat();

  expect(new Set(factors)).toEqual(new Set([12, 13, 14, 15, 16, 17, 18, 19]));
});

test('a miss brings a new problem', () => {
  const state = createGateState(random);

  expect(submitWrong(state).factors).not.toEqual(state.factors);
});

test('two misses start no delay', () => {
  expect(getDelaySeconds(submitWrong(submitWrong(createGateState(random))), 0)).toBe(0);
});

test.each([
  [29_999, false],
  [30_000, true],
])('%i ms after a third miss, a correct answer is accepted: %s', (nowMs, expected) => {
  expect(submitCorrect(createDelayedState(), nowMs).isCorrect).toBe(expected);
});

test.each([
  [119_999, true],
  [120_000, false],
])('%i ms after a pass, it is valid: %s', (nowMs, expected) => {
  expect(hasValidPass(submitCorrect(createGateState(random)).state, nowMs)).toBe(expected);
});

test.each([
  [' 156 ', 156],
  ['１５６', 156],
  ['١٥٦', 156],
  ['۱۵۶', 156],
  ['', null],
  ['1e2', null],
])('"%s" is read as %s', (input, expected) => {
  expect(parseAnswer(input)).toBe(expected);
});

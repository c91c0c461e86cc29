import fc from 'fast-check';
import { createSeededRandom } from '../../platform/random.rules';
import { INITIAL_PROGRESS } from '../progress/progress.rules';
import { canResumeSession, createSession, createSessionItem, getCurrentItem, reduceSession } from './session.rules';
import { sessionSchema } from './session.schema';

const random = createSeededRandom('session');
const SESSION = createSession('run', ['mars-01', 'mars-02', 'mars-03'], random);
const ANSWER = { type: 'answer', choiceIndex: 1 };
const NEXT = { type: 'next' };

const applyActions = (...actions) => actions.reduce(reduceSession, SESSION);

test('the first answer is final', () => {
  expect(getCurrentItem(applyActions(ANSWER, { type: 'answer', choiceIndex: 2 })).selectedIndex).toBe(1);
});

test('a selection can be changed', () => {
  expect(getCurrentItem(applyActions(ANSWER, { type: 'select', choiceIndex: 2 })).selectedIndex).toBe(2);
});

test('an unanswered question cannot be skipped', () => {
  expect(applyActions(ANSWER, NEXT, NEXT).currentIndex).toBe(1);
});

test('choices are shuffled into every order', () => {
  const orders = Array.from({ length: 300 }, () => createSessionItem('mars-01', random).choiceOrder.join());

  expect(new Set(orders).size).toBe(24);
});

test('a session that was already counted is not resumed', () => {
  expect(canResumeSession(SESSION, { ...INITIAL_PROGRESS, recentActivityIds: ['run'] })).toBe(false);
});

test('a session with a question that no longer exists is not resumed', () => {
  expect(canResumeSession(createSession('run', ['removed-01'], random), INITIAL_PROGRESS)).toBe(false);
});

test('any sequence of actions leaves a session that can be saved', () => {
  const action = fc.record({ type: fc.constantFrom('answer', 'select', 'next', 'previous'), choiceIndex: fc.nat(3) });

  fc.assert(
    fc.property(fc.array(action), (actions) => sessionSchema.safeParse(applyActions(...actions)).success),
    { seed: 1 },
  );
});

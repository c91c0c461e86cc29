import { canRejoin, getCurrentAnswer, INITIAL_PLAYER_STATE, reducePlayer } from './player.rules';

const STATUS = { matchId: 'match-1', topic: 'planets', questionCount: 5, standings: [] };
const createMessage = (type, payload) => ({ type: 'message', message: { type, payload } });
const createQuestion = (changes) =>
  createMessage('question', {
    ...STATUS,
    questionIndex: 0,
    selectedIndex: null,
    isOpen: true,
    remainingMs: 12_000,
    ...changes,
  });
const createEnd = (reason) => createMessage('end', { ...STATUS, reason });
const ANSWER = { type: 'answer', choiceIndex: 2 };

function applyActions(actions, nowMs = 0) {
  return actions.reduce((state, action) => reducePlayer(state, action, nowMs), INITIAL_PLAYER_STATE);
}

test("the deadline is the remaining time on this device's clock", () => {
  expect(applyActions([createQuestion()], 500).snapshot.deadlineMs).toBe(12_500);
});

test('a second answer does not replace the first', () => {
  expect(
    getCurrentAnswer(applyActions([createQuestion(), ANSWER, { type: 'answer', choiceIndex: 0 }])).choiceIndex,
  ).toBe(2);
});

test('an answer during the preview is ignored', () => {
  expect(getCurrentAnswer(applyActions([createQuestion({ isOpen: false }), ANSWER]))).toBeNull();
});

test('an answer that the host has not received survives a snapshot of the same question', () => {
  expect(getCurrentAnswer(applyActions([createQuestion(), ANSWER, createQuestion()])).choiceIndex).toBe(2);
});

test.each([{ questionIndex: 1 }, { matchId: 'match-2' }])('an answer does not carry over to %j', (changes) => {
  expect(getCurrentAnswer(applyActions([createQuestion(), ANSWER, createQuestion(changes)]))).toBeNull();
});

test('a rejoin that is not found means that the host left', () => {
  expect(applyActions([createQuestion(), { type: 'disconnect' }, createEnd('not-found')]).problem).toBe('host-left');
});

test('a rejection is final', () => {
  expect(applyActions([createEnd('removed'), { type: 'disconnect' }, createQuestion()])).toMatchObject({
    connection: 'closed',
    problem: 'removed',
  });
});

test.each([
  ['during a question', [createQuestion()], true],
  ['while the host is silent', [createQuestion(), { type: 'silence-timeout' }], true],
  ['in the lobby', [createMessage('lobby', STATUS)], false],
  ['on the podium', [createEnd('finished')], false],
  ['after a removal', [createQuestion(), createEnd('removed')], false],
])('canRejoin %s', (_, actions, expected) => {
  expect(canRejoin(applyActions(actions))).toBe(expected);
});

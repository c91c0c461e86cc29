import { createTestMatch } from '../../../../test/support/game-network';
import { createOneDeviceState, getCurrentStanding, reduceOneDevice } from './one-device.rules';

const ENTRANTS = ['mia', 'kenji'].map((id) => ({ id, name: id, avatarId: 0 }));
const FIRST_HANDOVER = createOneDeviceState({ ...createTestMatch(4), questionCount: 2 }, ENTRANTS);

const advancePhase = (state, nowMs = 0) => reduceOneDevice(state, { type: 'advance', from: state.phase, nowMs });
const submitAnswer = (state, choiceIndex, nowMs = 0) => reduceOneDevice(state, { type: 'answer', choiceIndex, nowMs });

function playToPodium() {
  const states = [FIRST_HANDOVER];
  while (states.at(-1).phase !== 'podium') {
    const state = states.at(-1);
    states.push(state.phase === 'question' ? submitAnswer(state, 0) : advancePhase(state));
  }
  return states;
}

test('the players take turns in order', () => {
  const handovers = playToPodium().filter(({ phase }) => phase === 'handover');

  expect(handovers.map((state) => getCurrentStanding(state).id)).toEqual(['mia', 'kenji', 'mia', 'kenji']);
});

test('a leaderboard follows each round but the last', () => {
  const round = ['handover', 'question', 'reveal', 'handover', 'question', 'reveal'];

  expect(playToPodium().map(({ phase }) => phase)).toEqual([...round, 'leaderboard', ...round, 'podium']);
});

test('the clock starts when the player is ready', () => {
  expect(submitAnswer(advancePhase(FIRST_HANDOVER, 60_000), 0, 64_000).players).toMatchObject([
    { points: [900] },
    { points: [] },
  ]);
});

test('a second answer in one turn is ignored', () => {
  const state = submitAnswer(advancePhase(FIRST_HANDOVER), 1);

  expect(submitAnswer(state, 0)).toBe(state);
});

test('a new match keeps the players and clears their points', () => {
  expect(reduceOneDevice(playToPodium().at(-1), { type: 'new-match', match: FIRST_HANDOVER.match })).toEqual(
    FIRST_HANDOVER,
  );
});

import { createTestMatch } from '../../../../test/support/game-network';
import { countAnswersByChoice, createHostState, findRejection, reduceHost } from './host.rules';
import { createSnapshot } from './snapshot.rules';

const createJoin = (id, name = id) => ({ type: 'join', request: { id, token: `${id}-token`, name, avatarId: 0 } });
const createAdvance = (from) => ({ type: 'advance', from });
const createAnswer = (playerId, choiceIndex, changes) => ({
  type: 'answer',
  playerId,
  answer: { matchId: 'match-1', questionIndex: 0, choiceIndex, ...changes },
});

function applyActions(state, actions, nowMs = 0) {
  return actions.reduce((current, action) => reduceHost(current, action, nowMs), state);
}

const EMPTY_LOBBY = createHostState(createTestMatch(1));
const LOBBY = applyActions(EMPTY_LOBBY, [createJoin('mia'), createJoin('kenji')]);
const QUESTION = applyActions(LOBBY, [createAdvance('lobby'), createAdvance('preview')]);
const PODIUM = applyActions(QUESTION, [createAnswer('mia', 0), createAnswer('kenji', 1), createAdvance('reveal')]);
const NEW_MATCH = { type: 'new-match', match: createTestMatch(1, 'match-2') };

describe('lobby', () => {
  test('"Mia" and "mia " stay two players', () => {
    const { players } = applyActions(EMPTY_LOBBY, [createJoin('first', 'Mia'), createJoin('second', 'mia ')]);

    expect(players.map(({ name }) => name)).toEqual(['Mia', 'mia 2']);
  });

  test('a ninth player is rejected, also while one of the eight is away', () => {
    const state = applyActions(EMPTY_LOBBY, [
      ...[...'abcdefgh'].map((id) => createJoin(id)),
      { type: 'disconnect', playerId: 'a' },
    ]);

    expect(findRejection(state, 'ninth')).toBe('lobby-full');
  });

  test('a player who leaves frees the slot', () => {
    expect(applyActions(LOBBY, [{ type: 'leave', playerId: 'mia' }]).players).toMatchObject([{ id: 'kenji' }]);
  });

  test('a removed player cannot rejoin', () => {
    expect(findRejection(applyActions(LOBBY, [{ type: 'remove', playerId: 'mia' }]), 'mia')).toBe('removed');
  });

  test('a game without players does not start', () => {
    expect(applyActions(EMPTY_LOBBY, [createAdvance('lobby')]).phase).toBe('lobby');
  });

  test('a double tap on start advances one phase', () => {
    expect(applyActions(LOBBY, [createAdvance('lobby'), createAdvance('lobby')]).phase).toBe('preview');
  });

  test('after the start only rejoins are accepted', () => {
    expect(['zoe', 'mia'].map((playerId) => findRejection(QUESTION, playerId))).toEqual(['already-started', null]);
  });
});

describe('question', () => {
  test('the first answer counts', () => {
    const { players } = applyActions(QUESTION, [
      createAnswer('mia', 1),
      createAnswer('mia', 0),
      createAdvance('question'),
    ]);

    expect(players[0].points).toEqual([0]);
  });

  test('an answer sent twice counts once', () => {
    const { players } = applyActions(
      QUESTION,
      [createAnswer('mia', 0), createAnswer('mia', 0), createAdvance('question')],
      4000,
    );

    expect(players[0].points).toEqual([900]);
  });

  test('an answer after 20 s scores 0 when the timer has not fired yet', () => {
    const { players } = applyActions(QUESTION, [createAnswer('mia', 0), createAdvance('question')], 20_001);

    expect(players[0].points).toEqual([0]);
  });

  test.each([{ questionIndex: 1 }, { matchId: 'match-0' }])('an answer for %j is ignored', (changes) => {
    expect(applyActions(QUESTION, [createAnswer('mia', 0, changes)])).toBe(QUESTION);
  });

  test('an answer during the preview is ignored', () => {
    expect(applyActions(LOBBY, [createAdvance('lobby'), createAnswer('mia', 0)]).players[0].answer).toBeNull();
  });

  test('it closes when every connected player has answered', () => {
    expect(applyActions(QUESTION, [createAnswer('mia', 0), { type: 'disconnect', playerId: 'kenji' }]).phase).toBe(
      'reveal',
    );
  });

  test('it stays open while every player is away', () => {
    const disconnects = ['mia', 'kenji'].map((playerId) => ({ type: 'disconnect', playerId }));

    expect(applyActions(QUESTION, disconnects).phase).toBe('question');
  });

  test('the distribution counts the answers for each choice', () => {
    expect(countAnswersByChoice(applyActions(QUESTION, [createAnswer('mia', 2), createAnswer('kenji', 2)]))).toEqual([
      0, 0, 2, 0,
    ]);
  });

  test('the snapshot has no correct index or explanation before the reveal', () => {
    expect(JSON.stringify(createSnapshot(QUESTION, 'mia', 0))).not.toMatch(/correct|explanation/i);
  });

  test('the snapshot has no points for a correct answer before the reveal', () => {
    const { payload } = createSnapshot(applyActions(QUESTION, [createAnswer('mia', 0)]), 'mia', 0);

    expect(payload.standings).toMatchObject([{ score: 0 }, { score: 0 }]);
  });
});

describe('play again', () => {
  test('the same players return to the lobby without points', () => {
    expect(applyActions(PODIUM, [NEW_MATCH])).toMatchObject({ phase: 'lobby', players: LOBBY.players });
  });

  test('a player who left on purpose has no slot', () => {
    expect(applyActions(PODIUM, [{ type: 'leave', playerId: 'mia' }, NEW_MATCH]).players).toMatchObject([
      { id: 'kenji' },
    ]);
  });
});

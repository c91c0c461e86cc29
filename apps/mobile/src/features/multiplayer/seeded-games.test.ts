// Both sessions over sockets that delay, duplicate and drop. The expected scores come from a log of the wire alone.
import { createTestMatch } from '../../../test/support/game-network';
import { createSeededRandom } from '../../platform/random.rules';
import { HostSession } from './host/host-session';
import { PlayerSession } from './player/player-session';

const GAME_COUNT = 1000;
/** Small enough to stay far below the test timeout on a loaded machine. */
const BATCH_SIZE = 100;
const BATCH_START_INDEXES = Array.from({ length: GAME_COUNT / BATCH_SIZE }, (_, index) => index * BATCH_SIZE);
const CODE = '2222222';
const MATCH = createTestMatch();
const CLOCK = { getMonotonicMs: () => Date.now() };

beforeEach(() => jest.useFakeTimers());

/** Ordered like TCP. `dropConnection` loses what is in flight, and each end notices after its own delay. */
function createSocketPair(getRandomInteger, onHostReceive) {
  const ends = [{ onReceive: onHostReceive }, {}].map((end) => ({ ...end, isClosed: false, lastArrivalMs: 0 }));
  let isDropped = false;

  function closeEnd(end) {
    if (end.isClosed) return;
    end.isClosed = true;
    end.listeners.onClose();
  }

  function scheduleArrival(end, onArrival) {
    end.lastArrivalMs = Math.max(end.lastArrivalMs, Date.now() + 1 + getRandomInteger(900));
    setTimeout(() => isDropped || end.isClosed || onArrival(), end.lastArrivalMs - Date.now());
  }

  function createSocket(localEnd, remoteEnd) {
    function deliverText(text) {
      remoteEnd.onReceive?.(JSON.parse(text));
      remoteEnd.listeners.onText(text);
    }
    return {
      setListeners: (listeners) => Object.assign(localEnd, { listeners }),
      sendText: (text) => {
        scheduleArrival(remoteEnd, () => deliverText(text));
        if (getRandomInteger(10) === 0) scheduleArrival(remoteEnd, () => deliverText(text));
      },
      close: () => {
        scheduleArrival(remoteEnd, () => closeEnd(remoteEnd));
        closeEnd(localEnd);
      },
    };
  }

  return {
    hostSocket: createSocket(ends[0], ends[1]),
    playerSocket: createSocket(ends[1], ends[0]),
    dropConnection: () => {
      isDropped = true;
      for (const end of ends) setTimeout(() => closeEnd(end), getRandomInteger(5000));
    },
  };
}

function playGame(seed) {
  const random = createSeededRandom(seed);
  const getRandomInteger = (limit) => Math.floor(random() * limit);
  const host = new HostSession(MATCH, CLOCK);
  const log = { arrivals: [], openTimesMs: [] };

  function logArrival(message) {
    const { phase, questionIndex } = host.state.getState();
    log.arrivals.push({
      ...message,
      timeMs: Date.now(),
      openQuestionIndex: phase === 'question' ? questionIndex : null,
    });
  }

  function addPlayer(_, index) {
    const player = { id: `player-${index}` };
    function startSearch(onSocket) {
      const timeoutId = setTimeout(
        () => {
          player.pair = createSocketPair(getRandomInteger, logArrival);
          host.acceptSocket(player.pair.hostSocket, CODE);
          onSocket(player.pair.playerSocket);
        },
        getRandomInteger(player.pair ? 12_000 : 1000),
      );
      return () => clearTimeout(timeoutId);
    }
    player.session = new PlayerSession(
      { code: CODE, playerId: player.id, token: `token-${index}`, name: 'Mia', avatarId: 0 },
      { startSearch },
      CLOCK,
    );
    player.session.joinGame();
    return player;
  }

  const players = Array.from({ length: 1 + getRandomInteger(1 + getRandomInteger(8)) }, addPlayer);
  jest.advanceTimersByTime(4000);
  for (let index = 0; index < MATCH.questionCount; index += 1) {
    host.dispatch({ type: 'advance', from: index === 0 ? 'lobby' : 'leaderboard' });
    log.openTimesMs.push(Date.now() + 3000);
    for (const player of players) {
      setTimeout(() => player.session.submitAnswer(getRandomInteger(4)), getRandomInteger(25_000));
      setTimeout(() => player.session.submitAnswer(index % 4), getRandomInteger(25_000));
      if (getRandomInteger(8) === 0) setTimeout(() => player.pair.dropConnection(), getRandomInteger(15_000));
    }
    jest.advanceTimersByTime(25_000);
    host.dispatch({ type: 'advance', from: 'reveal' });
  }
  jest.runAllTimers();
  return { players, log };
}

function calculateScore(playerId, { arrivals, openTimesMs }) {
  let score = 0;
  for (const [index, openTimeMs] of openTimesMs.entries()) {
    const firstAnswer = arrivals.find(
      (arrival) =>
        arrival.playerId === playerId && arrival.payload.questionIndex === index && arrival.openQuestionIndex === index,
    );
    if (firstAnswer?.payload.choiceIndex !== index % 4) continue;
    // 1000 × (1 − seconds ÷ 40), rounded half up in integer arithmetic.
    score += Math.floor((40_000 - (firstAnswer.timeMs - openTimeMs) + 20) / 40);
  }
  return score;
}

test.each(BATCH_START_INDEXES)(
  `every player sees the calculated scores in the ${BATCH_SIZE} games from seed %i`,
  (startIndex) => {
    for (let gameIndex = startIndex; gameIndex < startIndex + BATCH_SIZE; gameIndex += 1) {
      const seed = `game-${gameIndex}`;
      const { players, log } = playGame(seed);
      const expectedScores = Object.fromEntries(players.map(({ id }) => [id, calculateScore(id, log)]));

      const results = players.map(({ session }) => {
        const { phase, standings } = session.state.getState().snapshot;
        return { seed, phase, scores: Object.fromEntries(standings.map(({ id, score }) => [id, score])) };
      });

      expect(results).toEqual(players.map(() => ({ seed, phase: 'podium', scores: expectedScores })));
    }
  },
);
